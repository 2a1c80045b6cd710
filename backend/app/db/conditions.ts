import {
  isComparison,
  type Order,
  type Scalar,
  type StoredRow,
  type Where,
} from '@cockpit/core/store/engine';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { encodeValue, type Columns } from './columns';

export type Schema = Record<string, StoredRow>;
type Builder = ExpressionBuilder<Schema, string>;
type Condition = Expression<SqlBool>;

const RANGE_OPERATORS = [
  ['gt', '>'],
  ['gte', '>='],
  ['lt', '<'],
  ['lte', '<='],
] as const;

function conditionsOn(eb: Builder, columns: Columns, column: string, condition: unknown): Condition[] {
  const encode = (value: unknown): unknown => encodeValue(columns, column, value);
  if (condition === undefined) return [];
  if (!isComparison(condition))
    return [condition === null ? eb(column, 'is', null) : eb(column, '=', encode(condition))];

  const found: Condition[] = RANGE_OPERATORS.filter(([name]) => condition[name] !== undefined).map(
    ([name, operator]) => eb(column, operator, condition[name]),
  );
  if (condition.in)
    found.push(condition.in.length > 0 ? eb(column, 'in', condition.in.map(encode)) : sql`1 = 0`);
  if (condition.not === null) found.push(eb(column, 'is not', null));
  else if (condition.not !== undefined) found.push(eb(column, 'is distinct from', encode(condition.not)));
  return found;
}

export function whereClause(columns: Columns, where: Where<StoredRow>): (eb: Builder) => Condition {
  return (eb) =>
    eb.and(
      Object.entries(where).flatMap(([column, condition]) => conditionsOn(eb, columns, column, condition)),
    );
}

/** Rows that sort after `values`: past them in one column, and level with them in all before it. */
export function afterClause(
  orderBy: Order<StoredRow>,
  values: readonly Scalar[],
): (eb: Builder) => Condition {
  return (eb) =>
    eb.or(
      orderBy.map(([column, direction], index) =>
        eb.and([
          ...orderBy.slice(0, index).map(([earlier], position) => eb(earlier, '=', values[position])),
          eb(column, direction === 'asc' ? '>' : '<', values[index]),
        ]),
      ),
    );
}
