import type { RowOf, TableName } from '../schemas/tables';

/**
 * What an edit does to one row, as plain data. Applying it twice is the same as applying it once, so it can be
 * laid over any answer of the server, whether or not that answer already has it.
 */
export interface RowChange<Row extends { id: string } = { id: string }> {
  table: TableName;
  kind: 'create' | 'update' | 'remove';
  /** The new row, or the row as it was before the edit. */
  row: Row;
  set: Partial<Row>;
}

export function created<Name extends TableName>(table: Name, row: RowOf<Name>): RowChange {
  return { table, kind: 'create', row, set: {} };
}

export function updated<Name extends TableName>(
  table: Name,
  row: Partial<RowOf<Name>> & { id: string },
  set: Partial<RowOf<Name>>,
): RowChange {
  return { table, kind: 'update', row, set };
}

export function removed(table: TableName, row: { id: string }): RowChange {
  return { table, kind: 'remove', row, set: {} };
}

export function changesTo<Name extends TableName>(
  changes: readonly RowChange[],
  table: Name,
): RowChange<RowOf<Name>>[] {
  return changes.filter((change) => change.table === table) as RowChange<RowOf<Name>>[];
}

export interface ListShape<Row, Listed> {
  belongs(row: Row): boolean;
  /** Without it, a row that joins the list goes last. */
  compare?(a: Listed, b: Listed): number;
  /** Turns a bare row into a list entry, where entries carry more than the row. */
  complete?(row: Row): Listed;
}

/** The list with the changes applied. It is the same array when none concerns it. */
export function applyToList<Name extends TableName, Listed extends { id: string } = RowOf<Name>>(
  list: Listed[],
  changes: readonly RowChange[],
  table: Name,
  { belongs, compare, complete }: NoInfer<ListShape<RowOf<Name>, Listed>>,
): Listed[] {
  let result = list;
  for (const { kind, row, set } of changesTo(changes, table)) {
    const index = result.findIndex((listed) => listed.id === row.id);
    const next = { ...row, ...result[index], ...set };
    const stays = kind !== 'remove' && belongs(next);
    // An edited row that should be here and isn't was deleted meanwhile, and deletes beat edits.
    const joins = index < 0 && stays && (kind === 'create' || !belongs(row));
    if (index < 0 && !joins) continue;
    if (result === list) result = [...list];
    if (joins) result.push(complete ? complete(next) : (next as unknown as Listed));
    else result.splice(index, 1, ...(stays ? [{ ...(result[index] as Listed), ...set }] : []));
  }
  return compare && result !== list ? result.sort(compare) : result;
}

export function applyToPage<Name extends TableName, Paged extends { items: { id: string }[] }>(
  page: Paged,
  changes: readonly RowChange[],
  table: Name,
  shape: NoInfer<ListShape<RowOf<Name>, Paged['items'][number]>>,
): Paged {
  const items = applyToList(page.items, changes, table, shape);
  return items === page.items ? page : { ...page, items };
}

/** The row with its updates applied. It is the same object when there are none. */
export function applyToRow<Row extends { id: string }>(
  row: Row,
  changes: readonly RowChange[],
  table: TableName,
): Row {
  return changes.reduce(
    (current, change) =>
      change.table === table && change.row.id === row.id ? { ...current, ...change.set } : current,
    row,
  );
}
