import type { Release, ReleaseChanges, ReleasePlan, ReleaseState } from '../schemas/releases';
import { daysBetween, type Day, type Moment } from './dates';
import { compareText, versionKey, versionRank } from './versions';

/** The timeline's groups, in order. */
export const timelineStates = ['shipped', 'in_review', 'planned'] as const satisfies ReleaseState[];

const FAR_FUTURE_MS = 9_999_999_999_999;

type Ranked = Pick<Release, 'state' | 'version' | 'targetDate' | 'shippedAt'>;

/** Shipped comes first, newest first. In review and Planned follow, each by target date and then version. */
function timelineRank({ state, version, targetDate, shippedAt }: Ranked): string {
  const when = shippedAt ? FAR_FUTURE_MS - Date.parse(shippedAt) : targetDate.replace(/-/g, '');
  const ascending = versionRank(version);
  const tieBreak = shippedAt ? ascending.replace(/\d/g, (digit) => String(9 - Number(digit))) : ascending;
  return `${timelineStates.indexOf(state)}${when}${tieBreak}`;
}

export function compareReleases(
  a: Pick<Release, 'timelineRank' | 'seq'>,
  b: Pick<Release, 'timelineRank' | 'seq'>,
): number {
  return compareText(a.timelineRank, b.timelineRank) || a.seq - b.seq;
}

/** The fields that a new release starts with. */
export function plannedRelease({
  version,
  targetDate,
}: ReleasePlan): Omit<Release, 'id' | 'seq' | 'createdAt' | 'projectId'> {
  const ranked = { state: 'planned', version, targetDate, shippedAt: null } as const;
  return {
    ...ranked,
    versionKey: versionKey(version),
    firstTargetDate: targetDate,
    shippedOn: null,
    notes: null,
    timelineRank: timelineRank(ranked),
  };
}

/** The fields that `changes` sets on a release. */
export function releaseEdit(release: Ranked, changes: ReleaseChanges): Partial<Release> {
  const { version = release.version, targetDate = release.targetDate } = changes;
  return {
    ...changes,
    versionKey: versionKey(version),
    timelineRank: timelineRank({ ...release, version, targetDate }),
  };
}

/** Why a release can't go from one state to the other, or null when it can. */
export function releaseMoveProblem(from: ReleaseState, to: ReleaseState): string | null {
  if (from === 'shipped' && to !== 'shipped') return 'A shipped release can’t move backward';
  return from === 'planned' && to === 'shipped' ? 'Send the release to review before shipping it' : null;
}

/** The fields that a move sets. Shipping twice keeps the first date. */
export function releaseTransition(release: Ranked, state: ReleaseState, moment: Moment): Partial<Release> {
  if (state === release.state) return {};
  const moved = state === 'shipped' ? { state, shippedAt: moment.at, shippedOn: moment.day } : { state };
  return { ...moved, timelineRank: timelineRank({ ...release, ...moved }) };
}

/** Where a release sits on the timeline: the day it shipped, or the day it is meant to. */
export function releaseDay(release: Pick<Release, 'shippedOn' | 'targetDate'>): Day {
  return release.shippedOn ?? release.targetDate;
}

/** Days past the target, up to shipping or else up to today. Negative before the target. */
export function daysLate(release: Pick<Release, 'shippedOn' | 'targetDate'>, today: Day): number {
  return daysBetween(release.targetDate, release.shippedOn ?? today);
}
