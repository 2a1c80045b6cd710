import type { TableName } from '../schemas/tables';

export type Scalar = string | number | boolean;
export type StoredRow = Record<string, unknown>;

/** As in SQL, no comparison matches an unset field, except that `not` a value does. */
export interface Comparison<Value = Scalar> {
  in?: readonly Value[];
  not?: Value | null;
  gt?: Value;
  gte?: Value;
  lt?: Value;
  lte?: Value;
}

/** Every condition must hold. An `undefined` one is left out, and `null` matches an unset field. */
export type Where<Row> = {
  [Column in keyof Row]?: Row[Column] | Comparison<NonNullable<Row[Column]>>;
};

/** Sort by columns that are never unset: the engines disagree about where those go. */
export type Order<Row> = readonly (readonly [column: keyof Row & string, direction: 'asc' | 'desc'])[];

export interface Selection {
  where: Where<StoredRow>;
  columns?: readonly string[];
  orderBy?: Order<StoredRow>;
  /** Only rows that sort after these values of the `orderBy` columns. */
  after?: readonly Scalar[];
  limit?: number;
}

export interface GroupTotal {
  group: unknown;
  count: number;
  sum: number;
  max: number;
}

export interface Grouping {
  where: Where<StoredRow>;
  groupBy?: string;
  sumOf?: string;
  maxOf?: string;
}

/** The store port: what memory, SQLite and PostgreSQL each provide. Use cases reach it through `Table`. */
export interface Engine {
  select(table: TableName, selection: Selection): Promise<StoredRow[]>;
  aggregate(table: TableName, grouping: Grouping): Promise<GroupTotal[]>;
  /** Throws `DuplicateRowError` when a key is taken. */
  insert(table: TableName, rows: readonly StoredRow[]): Promise<void>;
  update(table: TableName, where: Where<StoredRow>, fields: StoredRow): Promise<number>;
  remove(table: TableName, where: Where<StoredRow>): Promise<number>;
  /** Adds one to a column and answers the row, which stays locked until the transaction ends. */
  increment(table: TableName, where: Where<StoredRow>, column: string): Promise<StoredRow | null>;
  /** Inside `work`, use only the engine that it is given: the outer one would wait for ever. */
  transaction<Result>(work: (engine: Engine) => Promise<Result>): Promise<Result>;
}

export class DuplicateRowError extends Error {}

export function isComparison(condition: unknown): condition is Comparison {
  return typeof condition === 'object' && condition !== null;
}
