import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { SetupError } from '../setupError';
import type { Schema } from './conditions';
import { databaseOutage } from './errors';

const STATEMENTS_KEPT = 500;

class ImmediateDriver extends SqliteDriver {
  constructor(
    database: SqliteDatabase,
    private readonly sqlite: Sqlite.Database,
  ) {
    super({ database });
  }

  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    // SQLite would go on accepting writes into a deleted file, and they would vanish with the process.
    if (!this.sqlite.memory && !existsSync(this.sqlite.name))
      throw databaseOutage(new SetupError('The database file is gone'));
    // A deferred transaction that later needs the write lock fails at once, without waiting for it.
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  // A full disk has already rolled the transaction back, and failing to do so again would hide the cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite(file: string): Kysely<Schema> {
  const connection = new Sqlite(file, { timeout: 5_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');

  const statements = new Map<string, Sqlite.Statement>();
  const database = {
    close: (): void => void connection.close(),
    prepare(text: string): Sqlite.Statement {
      if (statements.size > STATEMENTS_KEPT) statements.clear();
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };

  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver(database, connection);
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}
