import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely';
import type { Schema } from './conditions';

const STATEMENTS_KEPT = 500;

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction that later needs the write lock fails at once, without waiting for it.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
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
  dialect.createDriver = () => new ImmediateDriver({ database });
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}
