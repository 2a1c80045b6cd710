import type { Route } from '../api/route';
import type { Day, Instant } from '../rules/dates';
import type { TableName } from '../schemas/tables';
import type { RowChange } from './rowChanges';
import type * as z from 'zod';

/** Who is looking, and when. */
export interface Viewer {
  userId: string;
  now: Instant;
  deviceDay: Day;
  dayIn(timeZone: string): Day;
}

/** How one read relates to rows, which is all that the app needs to keep it current. */
export interface Projection<Input = never, Output = unknown> {
  /** A write to any of these makes the answer stale. */
  tables: TableName[];
  /** The answer before any edit, for a read of a row whose creation is still unsent. */
  seed?(changes: readonly RowChange[], input: Input, viewer: Viewer): Output | undefined;
  /** Lays edits over an answer. It returns the same object when nothing differs. */
  apply?(answer: Output, changes: readonly RowChange[], input: Input, viewer: Viewer): Output;
}

/** Every GET of a feature has a projection. */
export type ProjectionsFor<Routes extends Record<string, Route>> = {
  [Key in keyof Routes & `GET ${string}`]: Projection<
    z.input<Routes[Key]['input']>,
    Awaited<ReturnType<Routes[Key]['run']>>
  >;
};
