import { DuplicateRowError, type Engine } from '@cockpit/core/store/engine';
import { sql, type Kysely } from 'kysely';
import { columnsOf, decodeRow, encodeRow } from './columns';
import { afterClause, whereClause, type Schema } from './conditions';

// Keeps one statement under both engines' limit on parameters.
const ROWS_PER_INSERT = 500;
const DUPLICATE_CODES = ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505'];

export function createSqlEngine(db: Kysely<Schema>): Engine {
  const engine: Engine = {
    async select(table, { where, columns: picked, orderBy = [], after, limit }) {
      const columns = columnsOf[table];
      let query = db
        .selectFrom(table as string)
        .select(picked ?? columns.names)
        .where(whereClause(columns, where));
      if (after) query = query.where(afterClause(orderBy, after));
      for (const [column, direction] of orderBy) query = query.orderBy(column, direction);
      if (limit !== undefined) query = query.limit(limit);
      return (await query.execute()).map((row) => decodeRow(columns, row));
    },

    async aggregate(table, { where, groupBy, sumOf }) {
      const columns = columnsOf[table];
      const query = db
        .selectFrom(table as string)
        .select([
          (groupBy ? sql.ref(groupBy) : sql`null`).as('group'),
          sql`count(*)`.as('count'),
          (sumOf ? sql`sum(${sql.ref(sumOf)})` : sql`0`).as('sum'),
        ])
        .where(whereClause(columns, where));
      const totals = await (groupBy ? query.groupBy(groupBy) : query).execute();
      return totals.map(({ group, count, sum }) => ({
        group: groupBy && decodeRow(columns, { [groupBy]: group })[groupBy],
        count: Number(count),
        sum: Number(sum),
      }));
    },

    async insert(table, rows) {
      try {
        for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
          const batch = rows
            .slice(start, start + ROWS_PER_INSERT)
            .map((row) => encodeRow(columnsOf[table], row));
          await db.insertInto(table).values(batch).execute();
        }
      } catch (error) {
        throw DUPLICATE_CODES.includes((error as { code: string }).code) ? new DuplicateRowError() : error;
      }
    },

    async update(table, where, fields) {
      const columns = columnsOf[table];
      const result = await db
        .updateTable(table as string)
        .set(encodeRow(columns, fields))
        .where(whereClause(columns, where))
        .executeTakeFirstOrThrow();
      return Number(result.numUpdatedRows);
    },

    async remove(table, where) {
      const result = await db
        .deleteFrom(table as string)
        .where(whereClause(columnsOf[table], where))
        .executeTakeFirstOrThrow();
      return Number(result.numDeletedRows);
    },

    async increment(table, where, column) {
      const columns = columnsOf[table];
      const row = await db
        .updateTable(table as string)
        .set({ [column]: sql`${sql.ref(column)} + 1` })
        .where(whereClause(columns, where))
        .returning(columns.names)
        .executeTakeFirst();
      return row ? decodeRow(columns, row) : null;
    },

    transaction: (work) =>
      db.isTransaction ? work(engine) : db.transaction().execute((inner) => work(createSqlEngine(inner))),
  };
  return engine;
}
