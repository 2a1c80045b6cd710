import type { MemberContext } from '../../api/context';
import { openBugStatuses } from '../../rules/bugs';
import { oldestFirst } from '../../rules/order';
import { releasePathSchema, type Release, type ReleasePath, type ReleaseView } from '../../schemas/releases';
import type { Where } from '../../store/engine';
import type { Table } from '../../store/table';
import { openProjectIds } from '../projects/lookup';
import { readTallies } from './timeline';

const ROWS_PER_LIST = 200;

const { docs, designs, changeRequests, tasks, builds, bugs } = releasePathSchema.shape;

async function readPath({ store, user }: MemberContext, release: Release): Promise<ReleasePath> {
  /** Each condition has a limit of its own, so that finished rows never crowd out open ones. */
  async function tied<Row extends { id: string; seq: number }, Column extends keyof Row & string>(
    table: Table<Row>,
    columns: readonly ('seq' | Column)[],
    conditions: NoInfer<Where<Row>>[] = [{}],
  ): Promise<Pick<Row, 'seq' | Column>[]> {
    const lists = conditions.map((condition) =>
      table.pick(columns, { where: { ...condition, releaseId: release.id }, limit: ROWS_PER_LIST }),
    );
    return (await Promise.all(lists)).flat().sort(oldestFirst);
  }

  const { projectId, versionKey } = release;
  const newestBuilds = builds.element.shape.platform.options.map((platform) =>
    store.builds.pick(builds.element.keyof().options, {
      where: { projectId, versionKey, platform, deletedAt: null },
      orderBy: [['buildNumber', 'desc']],
      limit: 1,
    }),
  );
  return {
    builds: (await Promise.all(newestBuilds)).flat(),
    docs: await tied(store.docs, docs.element.keyof().options, [{ projectId }]),
    designs: await tied(store.designs, designs.element.keyof().options, [{ projectId }]),
    changeRequests: await tied(store.changeRequests, changeRequests.element.keyof().options, [
      { state: 'draft', proposerId: user.id },
      { state: 'proposed' },
      { state: { in: ['approved', 'rejected'] } },
    ]),
    tasks: await tied(store.tasks, tasks.element.keyof().options, [
      { status: { not: 'done' } },
      { status: 'done' },
    ]),
    bugs: await tied(store.bugs, bugs.element.keyof().options, [
      { status: { in: openBugStatuses } },
      { status: { in: ['fixed', 'closed'] } },
    ]),
  };
}

export async function readReleaseView(context: MemberContext, release: Release): Promise<ReleaseView> {
  const tallyOf = await readTallies(context, release.projectId, [release]);
  return { ...release, tally: tallyOf(release), path: await readPath(context, release) };
}

/** The unshipped release with the earliest target date. On one date, one in review comes before a planned one. */
export async function findNextRelease(context: MemberContext, projectId?: string): Promise<Release | null> {
  const projectIds = (await openProjectIds(context)).filter((id) => !projectId || id === projectId);
  return context.store.releases.first({
    where: { projectId: { in: projectIds }, state: { in: ['in_review', 'planned'] } },
    orderBy: [
      ['targetDate', 'asc'],
      ['timelineRank', 'asc'],
      ['seq', 'asc'],
    ],
  });
}
