import type { Day } from '@cockpit/core/rules/dates';
import type { Page } from '@cockpit/core/schemas/pages';
import type { ReleaseState, TimelineEntry } from '@cockpit/core/schemas/releases';

export type TimelineRow = { id: string; state: ReleaseState } & (
  | { kind: 'heading'; total: number }
  | { kind: 'release'; release: TimelineEntry }
  | { kind: 'earlier'; count: number }
  | { kind: 'more'; cursor: string }
  | { kind: 'today' | 'none' }
);

/** A group's heading and releases. Beyond `most` of them, one row stands for the rest. */
export function groupRows(
  state: ReleaseState,
  { items, total, nextCursor }: Page<TimelineEntry> & { total: number },
  most = Infinity,
): TimelineRow[] {
  const own = (kind: string): { id: string; state: ReleaseState } => ({ id: `${state} ${kind}`, state });
  const rows: TimelineRow[] = [
    { ...own('heading'), kind: 'heading', total },
    ...items
      .slice(0, most)
      .map((release): TimelineRow => ({ id: release.id, state, kind: 'release', release })),
  ];
  if (total > most) return [...rows, { ...own('earlier'), kind: 'earlier', count: total - most }];
  if (nextCursor) return [...rows, { ...own('more'), kind: 'more', cursor: nextCursor }];
  return items.length > 0 ? rows : [...rows, { ...own('none'), kind: 'none' }];
}

export function isOverdue({ state, targetDate }: TimelineEntry, today: Day): boolean {
  return state !== 'shipped' && targetDate < today;
}

/** Marks today ahead of the first release that is still to come, or else after the last group that has any. */
export function withToday(rows: TimelineRow[], today: Day): TimelineRow[] {
  const coming = rows.findIndex(
    (row) => row.kind === 'release' && row.state !== 'shipped' && !isOverdue(row.release, today),
  );
  const leadsItsGroup = coming > 1 && rows[coming - 1]?.kind === 'heading';
  const afterLast = rows.findLastIndex(({ kind }) => kind !== 'heading' && kind !== 'none') + 1;
  const place = coming < 0 ? afterLast : coming - Number(leadsItsGroup);
  const marker: TimelineRow = { id: 'today', kind: 'today', state: rows[place - 1]?.state ?? 'planned' };
  return [...rows.slice(0, place), marker, ...rows.slice(place)];
}
