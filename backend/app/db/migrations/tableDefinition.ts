import { PostgresAdapter, sql, type ColumnDataType, type Expression, type Kysely } from 'kysely';

type ColumnType = 'text' | 'int' | 'real' | 'flag' | 'json' | 'bytes';

export interface TableDefinition {
  /** A team's table also gets `teamId`, `seq` and `createdAt`, and each of its indexes starts with `teamId`. */
  owner: 'team' | 'global';
  /** Beside `id`. A `?` marks a column that may be unset. */
  columns: Record<string, ColumnType | `${ColumnType}?`>;
  indexes?: string[][];
  unique?: { columns: string[]; where?: string }[];
}

export type TableDefinitions = Record<string, TableDefinition>;

export function isPostgres(db: Kysely<unknown>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

function sqlType(db: Kysely<unknown>, type: ColumnType): ColumnDataType | Expression<unknown> {
  // Text sorts by its bytes on both engines, whatever the locale of the PostgreSQL cluster.
  const [text, bytes] = isPostgres(db)
    ? ([sql`text collate "C"`, 'bytea'] as const)
    : (['text', 'blob'] as const);
  return ({ text, json: text, int: 'bigint', real: 'double precision', flag: 'integer', bytes } as const)[
    type
  ];
}

export async function createTable(
  db: Kysely<unknown>,
  name: string,
  definition: TableDefinition,
): Promise<void> {
  const scope = definition.owner === 'team' ? ['teamId'] : [];
  const stamp = definition.owner === 'team' ? { teamId: 'text', seq: 'int', createdAt: 'text' } : {};
  let table = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, [...scope, 'id'] as never[]);
  for (const [column, type] of Object.entries({ id: 'text', ...stamp, ...definition.columns })) {
    const dataType = sqlType(db, type.replace('?', '') as ColumnType);
    table = table.addColumn(column, dataType, (builder) =>
      type.endsWith('?') ? builder : builder.notNull(),
    );
  }
  if (definition.owner === 'team') {
    table = table.addForeignKeyConstraint(`${name}_team`, ['teamId'] as never[], 'teams', ['id']);
  }
  await table.execute();

  for (const columns of definition.indexes ?? []) {
    await db.schema
      .createIndex(`${name}_by_${columns.join('_')}`)
      .on(name)
      .columns([...scope, ...columns])
      .execute();
  }
  for (const { columns, where } of definition.unique ?? []) {
    const index = db.schema
      .createIndex(`${name}_one_${columns.join('_')}`)
      .on(name)
      .columns([...scope, ...columns])
      .unique();
    // Without `is true`, SQLite plans each query on the same column again whenever it runs.
    await (where ? index.where(sql.raw<boolean>(`(${where}) is true`)) : index).execute();
  }
}
