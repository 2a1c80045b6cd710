import type { Build } from '../schemas/builds';
import type { Bug } from '../schemas/qa';
import type { ReleasePath, ReleaseTally } from '../schemas/releases';
import { openBugStatuses, seriousSeverities } from './bugs';
import { sumPoints } from './tasks';

/** The checks between an idea and its release, in order. */
export const releaseGates = ['scope', 'work', 'builds', 'bugs'] as const;
export type ReleaseGate = (typeof releaseGates)[number];

export const emptyTally: ReleaseTally = {
  tasks: 0,
  tasksDone: 0,
  points: 0,
  pointsDone: 0,
  changesUndecided: 0,
  platforms: 0,
  platformsReady: 0,
  seriousBugs: 0,
};

export const READY_BUILD = { signed: true, status: 'passed' } as const;

export function isBuildReady(build: Pick<Build, 'signed' | 'status'>): boolean {
  return build.signed === READY_BUILD.signed && build.status === READY_BUILD.status;
}

export function isBlockingBug(bug: Pick<Bug, 'severity' | 'status'>): boolean {
  return openBugStatuses.includes(bug.status) && seriousSeverities.includes(bug.severity);
}

/** A newer build supersedes the older ones of its platform, whatever became of them. */
export function newestBuilds<Listed extends Pick<Build, 'platform' | 'buildNumber'>>(
  builds: readonly Listed[],
): Listed[] {
  const ascending = [...builds].sort((a, b) => a.buildNumber - b.buildNumber);
  const newest = new Map(ascending.map((build) => [build.platform, build]));
  return (['ios', 'api'] as const).flatMap((platform) => newest.get(platform) ?? []);
}

export function tallyPath({ tasks, changeRequests, builds, bugs }: ReleasePath): ReleaseTally {
  const done = tasks.filter(({ status }) => status === 'done');
  const newest = newestBuilds(builds);
  return {
    tasks: tasks.length,
    tasksDone: done.length,
    points: sumPoints(tasks),
    pointsDone: sumPoints(done),
    changesUndecided: changeRequests.filter(({ state }) => state === 'proposed').length,
    platforms: newest.length,
    platformsReady: newest.filter(isBuildReady).length,
    seriousBugs: bugs.filter(isBlockingBug).length,
  };
}

/** How many things hold each gate up. Having no build at all counts as one. */
export function holdUps(tally: ReleaseTally): Record<ReleaseGate, number> {
  return {
    scope: tally.changesUndecided,
    work: tally.tasks - tally.tasksDone,
    builds: tally.platforms === 0 ? 1 : tally.platforms - tally.platformsReady,
    bugs: tally.seriousBugs,
  };
}

/** A release with none is ready. */
export function openGates(tally: ReleaseTally): ReleaseGate[] {
  const counts = holdUps(tally);
  return releaseGates.filter((gate) => counts[gate] > 0);
}

/** By points, or by tasks where none has any. Never 100 while a task is open, and null with no tasks. */
export function releaseProgressPct({ tasks, tasksDone, points, pointsDone }: ReleaseTally): number | null {
  if (tasks === 0) return null;
  const percent = Math.round(points > 0 ? (pointsDone * 100) / points : (tasksDone * 100) / tasks);
  return tasksDone < tasks ? Math.min(percent, 99) : percent;
}
