import type { MemberContext } from '../../api/context';
import { openBugStatuses } from '../../rules/bugs';
import type { Workflow } from '../../schemas/projects';
import type { ReviewItem } from '../../schemas/reviews';
import { NEWEST_FIRST } from '../../store/paging';
import { readReviewQueue } from '../reviews/queue';

const OWN_DESIGNS_WATCHED = 1_000;

export async function readWorkflow(context: MemberContext, projectId: string): Promise<Workflow> {
  const { store, user } = context;
  const queue = await readReviewQueue(context, [projectId]);
  const queued = (type: ReviewItem['type']): number => queue.filter((item) => item.type === type).length;
  const ownDesigns = await store.designs.pick(['id'], {
    where: { projectId, createdBy: user.id },
    orderBy: NEWEST_FIRST,
    limit: OWN_DESIGNS_WATCHED,
  });
  const openPins = { projectId, resolved: false };
  const builds = { projectId, deletedAt: null };
  const openBugs = { projectId, status: { in: openBugStatuses } };

  return {
    designs: {
      total: await store.designs.count({ projectId }),
      open: await store.pins.count(openPins),
      waiting: await store.pins.count({
        ...openPins,
        designItemId: { in: ownDesigns.map(({ id }) => id) },
        authorId: { not: user.id },
      }),
    },
    builds: {
      total: await store.builds.count(builds),
      open: await store.builds.count({ ...builds, status: { in: ['uploaded', 'in_review'] } }),
      waiting: queued('build'),
    },
    docs: {
      total: await store.docs.count({ projectId }),
      open: await store.docs.count({ projectId, decisionStatus: 'proposed' }),
      waiting: await store.docs.count({ projectId, conflictOfId: { not: null }, createdBy: user.id }),
    },
    qa: {
      total: (await store.bugs.count({ projectId })) + (await store.testCases.count({ projectId })),
      open: await store.bugs.count(openBugs),
      waiting: await store.bugs.count({ ...openBugs, assigneeId: user.id }),
    },
    changeRequests: {
      total: await store.changeRequests.count({ projectId, state: { not: 'draft' } }),
      open: await store.changeRequests.count({ projectId, state: 'proposed' }),
      waiting: queued('change_request'),
    },
    releases: {
      total: await store.releases.count({ projectId }),
      open: await store.releases.count({ projectId, state: { not: 'shipped' } }),
      waiting: 0,
    },
  };
}
