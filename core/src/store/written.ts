import type { TableName } from '../schemas/tables';

/** The ids of the rows that were added, changed or removed. Null when they aren't known. */
export type WrittenIds = readonly string[] | null;

/** What one write did to each table that it touched. */
export type Written = Map<TableName, WrittenIds>;

const MOST_IDS = 50;

/** Past a few rows it is cheaper to read a list again than to mend it, so their ids are forgotten. */
export function joinIds(first: WrittenIds | undefined, second: WrittenIds): WrittenIds {
  if (first === null || second === null) return null;
  const ids = [...new Set([...(first ?? []), ...second])];
  return ids.length <= MOST_IDS ? ids : null;
}
