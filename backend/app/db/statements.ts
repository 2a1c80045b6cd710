import type { Order, StoredRow } from '@cockpit/core/store/engine';
import { CompiledQuery, sql, type Compilable, type Kysely } from 'kysely';
import { afterClause, whereClause, type Schema, type Slot, type Term } from './conditions';

/** A statement with slots in place of its values. */
export type Statement = { table: string } & (
  | {
      kind: 'select';
      terms: Term[];
      columns: readonly string[];
      orderBy: Order<StoredRow>;
      after?: Slot[];
      limit?: number;
      /** Answers all rows as one JSON text, which SQLite hands over in half the time. */
      packed: boolean;
    }
  | { kind: 'aggregate'; terms: Term[]; groupBy?: string; sumOf?: string; maxOf?: string }
  | { kind: 'insert'; columns: string[]; rowCount: number }
  | { kind: 'update'; terms: Term[]; fields: Record<string, Slot> }
  | { kind: 'remove'; terms: Term[] }
  | { kind: 'increment'; terms: Term[]; column: string; columns: string[] }
);

export type Compiler = (statement: Statement, values: unknown[]) => CompiledQuery<StoredRow>;

const STATEMENTS_KEPT = 1_000;
const LONGEST_KEPT = 2_000;
const RAW = CompiledQuery.raw('') as CompiledQuery<StoredRow>;

function build(db: Kysely<Schema>, statement: Statement): Compilable {
  const { table } = statement;
  switch (statement.kind) {
    case 'select': {
      const { terms, columns, orderBy, after, limit, packed } = statement;
      let query = db.selectFrom(table).select(columns).where(whereClause(terms));
      if (after) query = query.where(afterClause(orderBy, after));
      for (const [column, direction] of orderBy) query = query.orderBy(column, direction);
      // SQLite plans a statement again on each run when its limit is a parameter.
      if (limit !== undefined) query = query.limit(sql.lit(limit));
      if (!packed) return query;
      const row = sql`json_array(${sql.join(columns.map((column) => sql.ref(column)))})`;
      return db.selectFrom(query.as('found')).select(sql`json_group_array(${row})`.as('packed'));
    }
    case 'aggregate': {
      const { terms, groupBy, sumOf, maxOf } = statement;
      const query = db
        .selectFrom(table)
        .select([
          (groupBy ? sql.ref(groupBy) : sql`null`).as('group'),
          sql`count(*)`.as('count'),
          (sumOf ? sql`sum(${sql.ref(sumOf)})` : sql`0`).as('sum'),
          (maxOf ? sql`max(${sql.ref(maxOf)})` : sql`0`).as('max'),
        ])
        .where(whereClause(terms));
      return groupBy ? query.groupBy(groupBy) : query;
    }
    case 'insert': {
      const { columns, rowCount } = statement;
      const slotsOfRow = (row: number): StoredRow =>
        Object.fromEntries(columns.map((column, index) => [column, row * columns.length + index]));
      return db.insertInto(table).values(Array.from({ length: rowCount }, (_, row) => slotsOfRow(row)));
    }
    case 'update':
      return db.updateTable(table).set(statement.fields).where(whereClause(statement.terms));
    case 'remove':
      return db.deleteFrom(table).where(whereClause(statement.terms));
    case 'increment':
      return db
        .updateTable(table)
        .set({ [statement.column]: sql`${sql.ref(statement.column)} + 1` })
        .where(whereClause(statement.terms))
        .returning(statement.columns);
  }
}

/** Building SQL takes longer than SQLite takes to run most of it, so each statement is built once. */
export function createCompiler(db: Kysely<Schema>): Compiler {
  const known = new Map<string, { text: string; slots: readonly Slot[] }>();
  return (statement, values) => {
    const key = JSON.stringify(statement);
    let compiled = known.get(key);
    if (!compiled) {
      const { sql: text, parameters } = build(db, statement).compile();
      compiled = { text, slots: parameters as Slot[] };
      if (known.size >= STATEMENTS_KEPT) known.clear();
      if (key.length <= LONGEST_KEPT) known.set(key, compiled);
    }
    return { ...RAW, sql: compiled.text, parameters: compiled.slots.map((slot) => values[slot]) };
  };
}
