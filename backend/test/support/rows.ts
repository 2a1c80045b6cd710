import { allTables, teamTables, type TableName } from '@cockpit/core/schemas/tables';
import type { Engine, StoredRow } from '@cockpit/core/store/engine';

export type Rows = Record<TableName, StoredRow[]>;

/** Every row of every table, or only the team tables' rows of one team. */
export async function readAllRows(engine: Engine, teamId?: string) {
  const rows = {} as Rows;
  for (const table of Object.keys(teamId ? teamTables : allTables) as TableName[]) {
    const orderBy = [['id', 'asc'] as const];
    rows[table] = await engine.select(table, { where: { teamId }, orderBy });
  }
  return rows;
}
