import { addDays, daysBetween, type Day } from '@cockpit/core/rules/dates';
import { releaseDay } from '@cockpit/core/rules/releases';
import type { TimelineEntry } from '@cockpit/core/schemas/releases';

export const LABEL_WIDTH = 56;
export const LANES = 2;
const LEAST_DAYS_EACH_WAY = 14;

export interface AxisMark {
  release: TimelineEntry;
  x: number;
  /** Where it was first meant to be, when that is elsewhere. */
  slipX: number | null;
  /** The row of its label, or null when there is no room for one. */
  lane: number | null;
}

export interface AxisLayout {
  todayX: number;
  marks: AxisMark[];
  months: { day: Day; x: number }[];
}

function monthStarts(from: Day, to: Day): Day[] {
  const after = (day: Day): Day => `${addDays(`${day.slice(0, 8)}01`, 31).slice(0, 8)}01`;
  const starts: Day[] = [];
  for (let day = after(from); day <= to; day = after(day)) starts.push(day);
  return starts;
}

/** Places the releases nearest to today on a line `width` wide, as many as it has room for. */
export function layOutAxis(releases: readonly TimelineEntry[], today: Day, width: number): AxisLayout {
  const away = (release: TimelineEntry): number => daysBetween(today, releaseDay(release));
  const nearest = [...releases]
    .sort((a, b) => Math.abs(away(a)) - Math.abs(away(b)))
    .slice(0, Math.floor(width / LABEL_WIDTH));
  const first = Math.min(-LEAST_DAYS_EACH_WAY, ...nearest.map(away));
  const last = Math.max(LEAST_DAYS_EACH_WAY, ...nearest.map(away));
  const xOf = (day: Day): number => {
    const share = (daysBetween(today, day) - first) / (last - first);
    return LABEL_WIDTH / 2 + Math.min(Math.max(share, 0), 1) * (width - LABEL_WIDTH);
  };
  const isClear = (x: number, others: { x: number }[]): boolean =>
    others.every((other) => Math.abs(other.x - x) >= LABEL_WIDTH);

  // The nearest choose their lanes first, so it is the far ones that go without a label.
  const marks: AxisMark[] = [];
  for (const release of nearest) {
    const x = xOf(releaseDay(release));
    const lanes = Array.from({ length: LANES }, (_, lane) => lane);
    const lane =
      lanes.find((each) =>
        isClear(
          x,
          marks.filter((mark) => mark.lane === each),
        ),
      ) ?? null;
    const hasSlipped = release.state !== 'shipped' && release.firstTargetDate !== release.targetDate;
    marks.push({ release, x, lane, slipX: hasSlipped ? xOf(release.firstTargetDate) : null });
  }

  const todayX = xOf(today);
  const months: AxisLayout['months'] = [];
  for (const day of monthStarts(addDays(today, first), addDays(today, last))) {
    if (isClear(xOf(day), [{ x: todayX }, ...months])) months.push({ day, x: xOf(day) });
  }
  return { todayX, marks, months };
}
