import type { FocusItem, FocusList } from '../schemas/focus';
import type { Day } from './dates';
import { limits } from './limits';

export interface FocusRefusal {
  code: 'focus_full' | 'already_in_focus';
  message: string;
}

export const focusFull: FocusRefusal = {
  code: 'focus_full',
  message: `Today holds ${limits.focusItems} items. Remove one, or clear what’s done.`,
};

export const alreadyInFocus: FocusRefusal = {
  code: 'already_in_focus',
  message: 'This is already on your focus list',
};

function inListOrder(a: FocusItem, b: FocusItem): number {
  return Date.parse(a.date) - Date.parse(b.date) || a.order - b.order || a.seq - b.seq;
}

/** One day's items, and the unfinished ones of earlier days, oldest first. */
export function focusListOn(date: Day, items: readonly FocusItem[]): FocusList {
  const sorted = [...items].sort(inListOrder);
  return {
    focus: sorted.filter((item) => item.date === date),
    waiting: sorted.filter((item) => item.date < date && !item.done),
  };
}

/** Done items take up room until they are cleared. */
export function roomIn(focus: readonly FocusItem[]): number {
  return Math.max(0, limits.focusItems - focus.length);
}

export function nextOrder(focus: readonly FocusItem[]): number {
  return Math.max(0, ...focus.map((item) => item.order)) + 1;
}

export function openItemFor({ focus, waiting }: FocusList, refId: string): FocusItem | undefined {
  return [...focus, ...waiting].find((item) => item.refId === refId && !item.done);
}

export function refusalToAdd(list: FocusList, refId: string | null): FocusRefusal | null {
  if (refId && openItemFor(list, refId)) return alreadyInFocus;
  return roomIn(list.focus) > 0 ? null : focusFull;
}

export interface Placement {
  item: FocusItem;
  to: Pick<FocusItem, 'date' | 'order'>;
}

/** The waiting items that the day has room for, each placed at its end. They keep their ids, so a repeat moves nothing. */
export function rollover(date: Day, { focus, waiting }: FocusList): Placement[] {
  const firstOrder = nextOrder(focus);
  return waiting
    .slice(0, roomIn(focus))
    .map((item, index) => ({ item, to: { date, order: firstOrder + index } }));
}

/** Every item's place when `ids` come first, in that order. Ids that the day lacks are ignored. */
export function reorder(focus: readonly FocusItem[], ids: readonly string[]): Placement[] {
  const rank = (item: FocusItem): number => (ids.includes(item.id) ? ids.indexOf(item.id) : ids.length);
  return [...focus]
    .sort((a, b) => rank(a) - rank(b))
    .map((item, index) => ({ item, to: { date: item.date, order: index + 1 } }));
}
