import { invalid } from '../api/errors';
import { limits } from '../rules/limits';
import type { Page, PageRequest } from '../schemas/pages';
import type { Order, Scalar } from './engine';
import type { Query, Table } from './table';

export const OLDEST_FIRST = [['seq', 'asc']] as const;
export const NEWEST_FIRST = [['seq', 'desc']] as const;
export const SOONEST_FIRST = [
  ['startsAt', 'asc'],
  ['seq', 'asc'],
] as const;

function writeCursor(values: readonly unknown[]): string {
  return encodeURIComponent(JSON.stringify(values));
}

function parseCursor(cursor: string): unknown {
  try {
    return JSON.parse(decodeURIComponent(cursor));
  } catch {
    return null;
  }
}

/** The sort values in a cursor. `seq` is a whole number, and any other column is text. */
function readCursor(cursor: string, columns: readonly string[]): Scalar[] {
  const values = parseCursor(cursor);
  const fits = (value: unknown, index: number): boolean =>
    columns[index] === 'seq'
      ? Number.isSafeInteger(value)
      : typeof value === 'string' && !value.includes('\0');
  if (Array.isArray(values) && values.length === columns.length && values.every(fits)) return values;
  throw invalid('cursor', 'This cursor isn’t from this list');
}

/** One page of rows. `orderBy` is any text columns and then `seq`, which breaks every tie. */
export async function listPage<Row extends { id: string }>(
  table: Pick<Table<Row>, 'list'>,
  { where, orderBy }: Pick<Query<Row>, 'where'> & { orderBy: NoInfer<Order<Row>> },
  { cursor, limit = limits.pageSize.usual }: PageRequest,
): Promise<Page<Row>> {
  const columns = orderBy.map(([column]) => column);
  const after = cursor ? readCursor(cursor, columns) : undefined;
  const rows = await table.list({ where, orderBy, after, limit: limit + 1 });
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? writeCursor(columns.map((column) => last[column])) : null };
}
