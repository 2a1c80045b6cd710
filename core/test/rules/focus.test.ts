import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyToFocusList } from '../../src/features/focus/listProjection';
import { updated } from '../../src/offline/rowChanges';
import { addDays } from '../../src/rules/dates';
import { focusListOn, refusalToAdd, reorder, rollover, type Placement } from '../../src/rules/focus';
import type { FocusItem, FocusList } from '../../src/schemas/focus';

const FRIDAY = '2027-03-05';
const MONDAY = '2027-03-08';

const item = (id: string, order: number, fields: Partial<FocusItem> = {}): FocusItem => ({
  id,
  order,
  seq: order,
  createdAt: `${FRIDAY}T08:00:00.000Z`,
  userId: 'lena',
  date: FRIDAY,
  refType: 'free',
  refId: null,
  text: id,
  done: false,
  ...fields,
});
const viewerOn = (day: string) => ({
  userId: 'lena',
  now: `${day}T08:00:00.000Z`,
  deviceDay: day,
  dayIn: () => day,
});
const idsOf = (items: FocusItem[]) => items.map(({ id }) => id);
const withPlacements = (day: string, list: FocusList, placements: Placement[]) =>
  applyToFocusList(
    list,
    placements.map((moved) => updated('focusItems', moved.item, moved.to)),
    viewerOn(day),
  );

describe('rollover', () => {
  const histories = fc
    .array(fc.record({ offset: fc.integer({ min: -9, max: 1 }), done: fc.boolean() }), {
      maxLength: 60,
      size: 'max',
    })
    .map((drafts) =>
      drafts.map(({ offset, done }, n) => item(`i${n}`, n, { date: addDays(MONDAY, offset), done })),
    )
    .filter((items) => items.filter(({ date }) => date === MONDAY).length <= 12);

  it('fills the day oldest first, loses nothing, moves only forward, and does nothing a second time', () => {
    const property = fc.property(histories, (items) => {
      const before = focusListOn(MONDAY, items);
      const placements = rollover(MONDAY, before);
      const after = withPlacements(MONDAY, before, placements);
      expect(idsOf([...after.focus, ...after.waiting])).toEqual(idsOf([...before.focus, ...before.waiting]));
      expect(after.focus.length).toBe(Math.min(12, before.focus.length + before.waiting.length));
      expect(placements.every((moved) => moved.item.date < MONDAY && !moved.item.done)).toBe(true);
      expect(rollover(MONDAY, after)).toEqual([]);
    });
    fc.assert(property, { seed: 12, numRuns: 200 });
  });

  it('works from a list that was read days ago', () => {
    const cached = { focus: [item('A', 1), item('B', 2, { done: true }), item('C', 3)], waiting: [] };
    const list = applyToFocusList(cached, [], viewerOn(MONDAY));
    expect(idsOf(withPlacements(MONDAY, list, rollover(MONDAY, list)).focus)).toEqual(['A', 'C']);
  });
});

describe('a day’s list', () => {
  const focus = [item('A', 1, { refType: 'task', refId: 'task' }), item('B', 2), item('C', 3)];
  const list = { focus, waiting: [] };

  it('reorders by id, ignoring ids that are gone and keeping items that were left out', () => {
    expect(idsOf(withPlacements(FRIDAY, list, reorder(focus, ['gone', 'C', 'A'])).focus)).toEqual([
      'C',
      'A',
      'B',
    ]);
  });

  it('refuses a second open item for one task', () => {
    expect(refusalToAdd(list, 'task')?.code).toBe('already_in_focus');
    expect(refusalToAdd(list, 'other')).toBeNull();
  });

  it('shows an item ticked while its task’s completion is unsent', () => {
    const completion = updated('tasks', { id: 'task' }, { status: 'done' });
    const shown = applyToFocusList(list, [completion], viewerOn(FRIDAY));
    expect(shown.focus.map(({ done }) => done)).toEqual([true, false, false]);
  });

  it('is the same array when no edit concerns it', () => {
    expect(applyToFocusList(list, [], viewerOn(FRIDAY)).focus).toBe(focus);
  });
});
