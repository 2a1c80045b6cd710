import type { TeamScope } from '../../api/context';
import { openBugStatuses, seriousSeverities } from '../../rules/bugs';
import { tallyBuilds } from '../../rules/releaseReadiness';
import type { Page, PageRequest } from '../../schemas/pages';
import { releaseSchema, type Release, type ReleaseTally, type TimelineEntry } from '../../schemas/releases';
import type { Where } from '../../store/engine';
import { listPage } from '../../store/paging';

type Listed = Omit<Release, 'notes'>;

const listedColumns = releaseSchema.omit({ notes: true }).keyof().options;

/** Tallies any number of one project's releases in five queries. */
export async function readTallies(
  { store }: TeamScope,
  projectId: string,
  releases: Listed[],
): Promise<(release: Listed) => ReleaseTally> {
  const releaseId = { in: releases.map(({ id }) => id) };
  const tasks = await store.tasks.totalsBy('releaseId', { releaseId }, 'points');
  const done = await store.tasks.totalsBy('releaseId', { releaseId, status: 'done' }, 'points');
  const undecided = await store.changeRequests.totalsBy('releaseId', { releaseId, state: 'proposed' });
  const bugs = await store.bugs.totalsBy('releaseId', {
    releaseId,
    status: { in: openBugStatuses },
    severity: { in: seriousSeverities },
  });
  const builds = await store.builds.pick(['versionKey', 'platform', 'buildNumber', 'signed', 'status'], {
    where: { projectId, versionKey: { in: releases.map(({ versionKey }) => versionKey) }, deletedAt: null },
    orderBy: [],
  });
  return ({ id, versionKey }) => ({
    tasks: tasks.get(id)?.count ?? 0,
    tasksDone: done.get(id)?.count ?? 0,
    points: tasks.get(id)?.sum ?? 0,
    pointsDone: done.get(id)?.sum ?? 0,
    changesUndecided: undecided.get(id)?.count ?? 0,
    ...tallyBuilds(builds.filter((build) => build.versionKey === versionKey)),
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
