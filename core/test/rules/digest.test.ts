import { expect, it } from 'vitest';
import { netChanges } from '../../src/rules/digest';
import type { HistoryEntry, HistoryKind } from '../../src/schemas/history';

type Step = [kind: HistoryKind, before: string | null, after: string | null];

/** Steps of one item, oldest first. */
function told(...steps: Step[]) {
  const entries = steps.map(([kind, before, after]) => ({
    refId: 'one',
    refType: kind.split('_')[0],
    kind,
    before,
    after,
  }));
  return netChanges(entries.reverse() as HistoryEntry[]).map(({ kind, before, after }) => [
    kind,
    before,
    after,
  ]);
}

it('tells a date that moved twice as one move', () => {
  expect(told(['release_moved', 'Mon', 'Tue'], ['release_moved', 'Tue', 'Fri'])).toEqual([
    ['release_moved', 'Mon', 'Fri'],
  ]);
});

it.each<[Step, Step]>([
  [
    ['task_done', 'todo', 'done'],
    ['task_reopened', 'done', 'doing'],
  ],
  [
    ['task_reopened', 'done', 'doing'],
    ['task_done', 'doing', 'done'],
  ],
  [
    ['task_blocked', null, 'Keys'],
    ['task_unblocked', 'Keys', null],
  ],
  [
    ['spend_added', null, '5.00 EUR'],
    ['spend_deleted', '5.00 EUR', null],
  ],
  [
    ['spend_deleted', '5.00 EUR', null],
    ['spend_added', null, '5.00 EUR'],
  ],
  [
    ['release_state', 'planned', 'in_review'],
    ['release_state', 'in_review', 'planned'],
  ],
])('says nothing of %j undone by %j', (step, undo) => {
  expect(told(step, undo)).toEqual([]);
});

it('tells corrected spend as added at its final amount', () => {
  expect(told(['spend_added', null, '50.00 EUR'], ['spend_changed', '50.00 EUR', '5.00 EUR'])).toEqual([
    ['spend_added', null, '5.00 EUR'],
  ]);
});

it('tells only of the finish when it also unblocked the task', () => {
  expect(told(['task_unblocked', 'Keys', null], ['task_done', 'doing', 'done'])).toEqual([
    ['task_done', 'doing', 'done'],
  ]);
});

it('tells only of the cancellation of an event that had moved', () => {
  expect(told(['event_moved', 'Mon', 'Tue'], ['event_cancelled', null, null])).toEqual([
    ['event_cancelled', null, null],
  ]);
});
