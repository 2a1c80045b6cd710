import { notFound } from '../api/errors';
import type { TableName } from '../schemas/tables';
import type { Engine, Order, Scalar, Selection, StoredRow, Where } from './engine';
import { OLDEST_FIRST } from './paging';
import { joinIds, type Written, type WrittenIds } from './written';

export interface Query<Row> {
  where?: Where<Row>;
  /** A team's rows come in the order they were made, unless this says otherwise. */
  orderBy?: Order<Row>;
  after?: readonly Scalar[];
  limit?: number;
}

/** One table's typed rows. With a team id it can neither see nor touch another team's. */
export class Table<Row extends { id: string }> {
  constructor(
    private readonly engine: Engine,
    private readonly name: TableName,
    private readonly teamId: string | null,
    private readonly written?: Written,
  ) {}

  async get(id: string): Promise<Row | null> {
    const [row] = await this.engine.select(this.name, { where: this.scoped({ id }) });
    return (row as Row | undefined) ?? null;
  }

  /** Answers 404 when the row is missing. `field` names the input that held the id. */
  async require(id: string, field?: string): Promise<Row> {
    const row = await this.get(id);
    if (!row) throw notFound(field);
    return row;
  }

  list(query: Query<Row> = {}): Promise<Row[]> {
    return this.engine.select(this.name, this.selection(query)) as Promise<Row[]>;
  }

  /** Like `list`, reading only the named columns. */
  pick<Column extends keyof Row & string>(
    columns: readonly Column[],
    query: Query<Row> = {},
  ): Promise<Pick<Row, Column>[]> {
    return this.engine.select(this.name, { ...this.selection(query), columns }) as Promise<
      Pick<Row, Column>[]
    >;
  }

  async first(query: Query<Row>): Promise<Row | null> {
    const [row] = await this.list({ ...query, limit: 1 });
    return row ?? null;
  }

  async count(where: Where<Row> = {}): Promise<number> {
    const [total] = await this.engine.aggregate(this.name, { where: this.scoped(where) });
    return total?.count ?? 0;
  }

  /** For each value of a column, how many rows have it and the sum of their `sumOf`. */
  async totalsBy<Column extends keyof Row & string>(
    groupBy: Column,
    where: Where<Row>,
    sumOf?: keyof Row & string,
  ): Promise<Map<Row[Column], { count: number; sum: number }>> {
    const totals = await this.engine.aggregate(this.name, { where: this.scoped(where), groupBy, sumOf });
    return new Map(totals.map(({ group, count, sum }) => [group as Row[Column], { count, sum }]));
  }

  /** For each value of a column, the highest `maxOf` among the rows that have it. */
  async highestBy<Column extends keyof Row & string>(
    groupBy: Column,
    where: Where<Row>,
    maxOf: keyof Row & string,
  ): Promise<Map<Row[Column], number>> {
    const totals = await this.engine.aggregate(this.name, { where: this.scoped(where), groupBy, maxOf });
    return new Map(totals.map(({ group, max }) => [group as Row[Column], max]));
  }

  async insert(row: Row): Promise<Row> {
    await this.insertAll([row]);
    return row;
  }

  async insertAll(rows: readonly Row[]): Promise<void> {
    if (rows.length === 0) return;
    this.note(rows.map(({ id }) => id));
    await this.engine.insert(
      this.name,
      rows.map((row) => this.scoped(row)),
    );
  }

  /** Sets the fields that are not `undefined`, and answers the row as it now is. */
  async update(row: Row, fields: Partial<Row>): Promise<Row> {
    await this.updateWhere({ id: row.id } as Where<Row>, fields);
    return { ...row, ...definedFields(fields) };
  }

  async updateWhere(where: Where<Row>, fields: Partial<Row>): Promise<number> {
    const defined = definedFields(fields);
    if (Object.keys(defined).length === 0) return 0;
    return this.noteMatches(where, await this.engine.update(this.name, this.scoped(where), defined));
  }

  /** Adds one to a column in a single step, safely across servers. */
  increment(id: string, column: keyof Row & string): Promise<Row | null> {
    this.note([id]);
    return this.engine.increment(this.name, this.scoped({ id }), column) as Promise<Row | null>;
  }

  async remove(where: Where<Row>): Promise<number> {
    return this.noteMatches(where, await this.engine.remove(this.name, this.scoped(where)));
  }

  private note(ids: WrittenIds): void {
    this.written?.set(this.name, joinIds(this.written.get(this.name), ids));
  }

  private noteMatches({ id }: Where<Row>, rowCount: number): number {
    if (rowCount > 0) this.note(typeof id === 'string' ? [id] : null);
    return rowCount;
  }

  private selection({ where = {}, orderBy, after, limit }: Query<Row>): Selection {
    return {
      where: this.scoped(where),
      orderBy: orderBy ?? (this.teamId ? OLDEST_FIRST : undefined),
      after,
      limit,
    };
  }

  private scoped(fields: object): StoredRow {
    return this.teamId ? { ...fields, teamId: this.teamId } : (fields as StoredRow);
  }
}

export function definedFields<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Partial<Fields>;
}
