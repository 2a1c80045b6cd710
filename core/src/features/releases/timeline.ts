import type { TeamScope } from '../../api/context';
import { openBugStatuses, seriousSeverities } from '../../rules/bugs';
import { READY_BUILD } from '../../rules/releaseReadiness';
import { buildSchema, type Build } from '../../schemas/builds';
import type { Page, PageRequest } from '../../schemas/pages';
import { releaseSchema, type Release, type ReleaseTally, type TimelineEntry } from '../../schemas/releases';
import type { Where } from '../../store/engine';
import { listPage } from '../../store/paging';

type Listed = Omit<Release, 'notes'>;

const listedColumns = releaseSchema.omit({ notes: true }).keyof().options;

/** For each version that has a build among these, whether its newest one is ready. */
async function readiness({ store }: TeamScope, among: Where<Build>): Promise<Map<string, boolean>> {
  const newest = await store.builds.highestBy('versionKey', among, 'buildNumber');
  const newestReady = await store.builds.highestBy('versionKey', { ...among, ...READY_BUILD }, 'buildNumber');
  return new Map([...newest].map(([version, number]) => [version, newestReady.get(version) === number]));
}

/** Tallies any number of one project's releases, without loading what is tied to them. */
export async function readTallies(
  scope: TeamScope,
  projectId: string,
  releases: Listed[],
): Promise<(release: Listed) => ReleaseTally> {
  const { store } = scope;
  const releaseId = { in: releases.map(({ id }) => id) };
  const tasks = await store.tasks.totalsBy('releaseId', { releaseId }, 'points');
  const done = await store.tasks.totalsBy('releaseId', { releaseId, status: 'done' }, 'points');
  const undecided = await store.changeRequests.totalsBy('releaseId', { releaseId, state: 'proposed' });
  const bugs = await store.bugs.totalsBy('releaseId', {
    releaseId,
    status: { in: openBugStatuses },
    severity: { in: seriousSeverities },
  });
  const builds = {
    projectId,
    versionKey: { in: releases.map(({ versionKey }) => versionKey) },
    deletedAt: null,
  };
  const platforms = await Promise.all(
    buildSchema.shape.platform.options.map((platform) => readiness(scope, { ...builds, platform })),
  );
  return ({ id, versionKey }) => ({
    tasks: tasks.get(id)?.count ?? 0,
    tasksDone: done.get(id)?.count ?? 0,
    points: tasks.get(id)?.sum ?? 0,
    pointsDone: done.get(id)?.sum ?? 0,
    changesUndecided: undecided.get(id)?.count ?? 0,
    platforms: platforms.filter((isReady) => isReady.has(versionKey)).length,
    platformsReady: platforms.filter((isReady) => isReady.get(versionKey)).length,
    seriousBugs: bugs.get(id)?.count ?? 0,
  });
}

export async function readTimeline(
  scope: TeamScope,
  where: Where<Release> & { projectId: string },
  request: PageRequest,
): Promise<Page<TimelineEntry> & { total: number }> {
  const { releases } = scope.store;
  const page = await listPage<Listed>(
    { list: (query) => releases.pick(listedColumns, query) },
    {
      where,
      orderBy: [
        ['timelineRank', 'asc'],
        ['seq', 'asc'],
      ],
    },
    request,
  );
  const tallyOf = await readTallies(scope, where.projectId, page.items);
  return {
    ...page,
    items: page.items.map((release) => ({ ...release, tally: tallyOf(release) })),
    total: await releases.count(where),
  };
}
