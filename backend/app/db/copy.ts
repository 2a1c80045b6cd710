import type { StoredRow } from '@cockpit/core/store/engine';
import type { Kysely, TableMetadata } from 'kysely';
import { afterClause, type Schema } from './conditions';

const ROWS_PER_BATCH = 200;

/** The tables of a SQLite file, `teams` first because the others point at it. */
export async function tablesOf(file: Kysely<Schema>): Promise<TableMetadata[]> {
  const tables = await file.introspection.getTables();
  return tables.sort((a, b) => Number(b.name === 'teams') - Number(a.name === 'teams'));
}

async function* batchesOf(db: Kysely<Schema>, { name, columns }: TableMetadata): AsyncGenerator<StoredRow[]> {
  const key = columns.some((column) => column.name === 'teamId') ? ['teamId', 'id'] : ['id'];
  const orderBy = key.map((column) => [column, 'asc'] as const);
  // An image can be 20 MB.
  const size = columns.some(({ dataType }) => /blob/i.test(dataType)) ? 1 : ROWS_PER_BATCH;
  let first = db.selectFrom(name).selectAll().limit(size);
  for (const column of key) first = first.orderBy(column);

  for (let rows = await first.execute(); rows.length > 0;) {
    yield rows;
    const last = key.map((column) => rows.at(-1)?.[column]);
    rows = await first.where(afterClause(orderBy, last)).execute();
  }
}

/** Copies every row as it is stored, between any two engines, and answers how many there were. */
export async function copyRows(
  tables: TableMetadata[],
  from: Kysely<Schema>,
  to: Kysely<Schema>,
): Promise<number> {
  let count = 0;
  for (const table of tables) {
    for await (const rows of batchesOf(from, table)) {
      await to.insertInto(table.name).values(rows).execute();
      count += rows.length;
    }
  }
  return count;
}
