import type { Viewer } from '../../offline/projection';
import { applyToList, changesTo, type RowChange } from '../../offline/rowChanges';
import { focusListOn } from '../../rules/focus';
import type { FocusItem, FocusList } from '../../schemas/focus';

function applyChange(items: FocusItem[], change: RowChange): FocusItem[] {
  const [taskChange] = changesTo([change], 'tasks');
  if (taskChange?.set.status === 'done' && taskChange.row.status !== 'done') {
    return items.map((item) => (item.refId === change.row.id && !item.done ? { ...item, done: true } : item));
  }
  return applyToList(items, [change], 'focusItems', { belongs: () => true });
}

function keepIfSame(before: FocusItem[], after: FocusItem[]): FocusItem[] {
  return before.length === after.length && before.every((item, index) => item === after[index])
    ? before
    : after;
}

/**
 * The list as it stands on the device's own day, whichever day it was read on. Unfinished items of earlier days
 * are waiting here, until a rollover edit places them.
 */
export function applyToFocusList(
  list: FocusList,
  changes: readonly RowChange[],
  { deviceDay }: Viewer,
): FocusList {
  const items = changes.reduce(applyChange, [...list.focus, ...list.waiting]);
  const { focus, waiting } = focusListOn(deviceDay, items);
  return { focus: keepIfSame(list.focus, focus), waiting: keepIfSame(list.waiting, waiting) };
}
