import { isComparison, type Order, type StoredRow, type Where } from '@cockpit/core/store/engine';
import { sql, type ComparisonOperator, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { encodeValue, type Columns } from './columns';

export type Schema = Record<string, StoredRow>;
type Clause = (eb: ExpressionBuilder<Schema, string>) => Expression<SqlBool>;

/** The place of a value in a statement's list of values. */
export type Slot = number;

/** One condition without its values, so that statements which differ only in those are compiled once. */
export type Term = [column: string, operator: ComparisonOperator, operand: Slot | Slot[] | null];

const RANGE_OPERATORS = [
  ['gt', '>'],
  ['gte', '>='],
  ['lt', '<'],
  ['lte', '<='],
] as const;

export function slotFor(values: unknown[], value: unknown): Slot {
  return values.push(value) - 1;
}

/** Appends the conditions' values to `values`. */
export function termsOf(columns: Columns, where: Where<StoredRow>, values: unknown[]): Term[] {
  const terms: Term[] = [];
  for (const [column, condition] of Object.entries(where)) {
    const slot = (value: unknown): Slot => slotFor(values, encodeValue(columns, column, value));
    if (condition === null) terms.push([column, 'is', null]);
    else if (isComparison(condition)) {
      for (const [name, operator] of RANGE_OPERATORS) {
        if (condition[name] !== undefined) terms.push([column, operator, slot(condition[name])]);
      }
      if (condition.in) terms.push([column, 'in', condition.in.map(slot)]);
      if (condition.not === null) terms.push([column, 'is not', null]);
      else if (condition.not !== undefined) terms.push([column, 'is distinct from', slot(condition.not)]);
    } else if (condition !== undefined) terms.push([column, '=', slot(condition)]);
  }
  return terms;
}

export function whereClause(terms: Term[]): Clause {
  return (eb) =>
    eb.and(
      terms.map(([column, operator, operand]) =>
        Array.isArray(operand) && operand.length === 0 ? sql<SqlBool>`1 = 0` : eb(column, operator, operand),
      ),
    );
}

/** Rows that sort after `values`. Each column's outer bound is what lets an index start at the right row. */
export function afterClause(orderBy: Order<StoredRow>, values: readonly unknown[]): Clause {
  return (eb) => {
    const [first, ...rest] = orderBy;
    if (!first) return sql<SqlBool>`1 = 0`;
    const [column, direction] = first;
    const past = direction === 'asc' ? '>' : '<';
    if (rest.length === 0) return eb(column, past, values[0]);
    return eb.and([
      eb(column, `${past}=`, values[0]),
      eb.or([eb(column, past, values[0]), afterClause(rest, values.slice(1))(eb)]),
    ]);
  };
}
