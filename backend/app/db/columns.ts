import { allTables, type TableName } from '@cockpit/core/schemas/tables';
import type { StoredRow } from '@cockpit/core/store/engine';
import * as z from 'zod';

/** How a table's fields are stored: flags as 0 or 1, and lists and objects as JSON text, on every engine. */
export interface Columns {
  names: string[];
  flags: Set<string>;
  json: Set<string>;
  hasBytes: boolean;
}

function describe(schema: z.ZodObject): Columns {
  const fields = Object.entries(schema.shape);
  const ofType = (...types: string[]): Set<string> =>
    new Set(
      fields
        .filter(([, field]) =>
          types.includes((field instanceof z.ZodNullable ? field.unwrap() : field)._zod.def.type),
        )
        .map(([name]) => name),
    );
  return {
    names: Object.keys(schema.shape),
    flags: ofType('boolean'),
    json: ofType('array', 'object', 'record'),
    hasBytes: ofType('custom').size > 0,
  };
}

export const columnsOf = Object.fromEntries(
  Object.entries(allTables).map(([table, schema]) => [table, describe(schema)]),
) as Record<TableName, Columns>;

export function encodeValue({ json }: Columns, column: string, value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && json.has(column) ? JSON.stringify(value) : value;
}

/** Changes the row in place. */
export function decodeRow({ flags, json }: Columns, row: StoredRow): StoredRow {
  for (const column of flags) if (typeof row[column] === 'number') row[column] = row[column] === 1;
  for (const column of json) if (typeof row[column] === 'string') row[column] = JSON.parse(row[column]);
  return row;
}

/** Rows from a JSON array that holds an array of values for each. */
export function unpackRows(names: readonly string[], packed: unknown): StoredRow[] {
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (JSON.parse(packed as string) as unknown[][]).map((values) => {
    const row: StoredRow = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
}
