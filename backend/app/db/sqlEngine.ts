import type { Engine, StoredRow } from '@cockpit/core/store/engine';
import { SqliteAdapter, type Kysely, type QueryResult } from 'kysely';
import { columnsOf, decodeRow, encodeValue, unpackRows } from './columns';
import { slotFor, termsOf, type Schema } from './conditions';
import { rethrowAsStoreError } from './errors';
import { groupCommits, type RunTransaction } from './groupCommit';
import { createCompiler, type Compiler, type Statement } from './statements';

const ROWS_PER_INSERT = 50;

/** What an engine and the engines of its transactions have in common. */
interface Shared {
  compile: Compiler;
  inTransaction: RunTransaction;
  isSqlite: boolean;
}

function engineOn(db: Kysely<Schema>, shared: Shared): Engine {
  const { compile, inTransaction, isSqlite } = shared;
  const run = (statement: Statement, values: unknown[]): Promise<QueryResult<StoredRow>> =>
    db.executeQuery(compile(statement, values)).catch(rethrowAsStoreError);

  const engine: Engine = {
    async select(table, { where, columns: picked, orderBy = [], after, limit }) {
      const columns = columnsOf[table];
      const values: unknown[] = [];
      const names = picked ?? columns.names;
      const packed = isSqlite && orderBy.length > 0 && !columns.hasBytes;
      const { rows } = await run(
        {
          kind: 'select',
          table,
          terms: termsOf(columns, where, values),
          columns: names,
          orderBy,
          after: after?.map((value) => slotFor(values, value)),
          limit,
          packed,
        },
        values,
      );
      return (packed ? unpackRows(names, rows[0]?.packed) : rows).map((row) => decodeRow(columns, row));
    },

    async aggregate(table, { where, groupBy, sumOf, maxOf }) {
      const columns = columnsOf[table];
      const values: unknown[] = [];
      const terms = termsOf(columns, where, values);
      const { rows } = await run({ kind: 'aggregate', table, terms, groupBy, sumOf, maxOf }, values);
      return rows.map(({ group, count, sum, max }) => ({
        group: groupBy && decodeRow(columns, { [groupBy]: group })[groupBy],
        count: Number(count),
        sum: Number(sum),
        max: Number(max),
      }));
    },

    async insert(table, rows) {
      const columns = columnsOf[table];
      const names = [...new Set([...columns.names, ...Object.keys(rows[0] ?? {})])];
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const batch = rows.slice(start, start + ROWS_PER_INSERT);
        const values = batch.flatMap((row) =>
          names.map((name) => encodeValue(columns, name, row[name] ?? null)),
        );
        await run({ kind: 'insert', table, columns: names, rowCount: batch.length }, values);
      }
    },

    async update(table, where, changes) {
      const columns = columnsOf[table];
      const values: unknown[] = [];
      const fields = Object.fromEntries(
        Object.entries(changes).map(([name, value]) => [
          name,
          slotFor(values, encodeValue(columns, name, value)),
        ]),
      );
      const terms = termsOf(columns, where, values);
      return Number((await run({ kind: 'update', table, terms, fields }, values)).numAffectedRows);
    },

    async remove(table, where) {
      const values: unknown[] = [];
      const terms = termsOf(columnsOf[table], where, values);
      return Number((await run({ kind: 'remove', table, terms }, values)).numAffectedRows);
    },

    async increment(table, where, column) {
      const columns = columnsOf[table];
      const values: unknown[] = [];
      const terms = termsOf(columns, where, values);
      const { rows } = await run({ kind: 'increment', table, terms, column, columns: columns.names }, values);
      return rows[0] ? decodeRow(columns, rows[0]) : null;
    },

    transaction: (work) =>
      db.isTransaction
        ? work(engine)
        : inTransaction((inner) => work(engineOn(inner, shared))).catch(rethrowAsStoreError),
  };
  return engine;
}

export function createSqlEngine(db: Kysely<Schema>): Engine {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  const inTransaction: RunTransaction = isSqlite
    ? groupCommits(db)
    : (work) => db.transaction().execute(work);
  return engineOn(db, { compile: createCompiler(db), inTransaction, isSqlite });
}
