import type { ReadKey } from '@cockpit/core/api/routes';
import type { RowChange } from '@cockpit/core/offline/rowChanges';
import { shallow } from 'zustand/vanilla/shallow';
import type { ClockReading } from '@/store/clock';
import { viewerAt } from '../viewer';
import { projectionOf } from './queryClient';

interface Circumstances {
  changes: RowChange[];
  /** The read's input as `hashKey([input])` writes it. */
  inputText: string;
  userId: string;
  clock: ClockReading;
}

// Several components read one answer, and it is worked out once for them all.
const lastOverlays = new WeakMap<object, { changes: RowChange[]; others: unknown[]; result: unknown }>();

/** An answer with unsent changes laid over it. */
export function overlay(
  route: ReadKey,
  answer: unknown,
  { changes, inputText, userId, clock }: Circumstances,
): unknown {
  const projection = projectionOf(route);
  const [input] = JSON.parse(inputText);
  const viewer = viewerAt(userId, clock);
  const base = answer ?? projection.seed?.(changes, input, viewer);
  if (!base || !projection.apply) return base;

  const others = [route, inputText, userId, clock];
  const last = lastOverlays.get(base);
  if (last && shallow(last.changes, changes) && shallow(last.others, others)) return last.result;
  const result = projection.apply(base, changes, input, viewer);
  lastOverlays.set(base, { changes, others, result });
  return result;
}
