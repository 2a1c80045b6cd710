import type { RowChange } from '@cockpit/core/offline/rowChanges';
import { isOpenBug } from '@cockpit/core/rules/bugs';
import { canDecideRequest } from '@cockpit/core/rules/changeRequests';
import type { WorkflowSection } from '@cockpit/core/rules/projects';
import type { SectionCounts, Workflow } from '@cockpit/core/schemas/projects';
import type { RowOf, TableName } from '@cockpit/core/schemas/tables';
import type { Member } from '@cockpit/core/schemas/teams';

export interface Counter extends Pick<Member, 'userId' | 'role'> {
  leadCount: number;
  uploaded(designId: string): boolean;
}

/** Which of its section's counts a row is in, as the server's `readWorkflow` has it. */
interface Tally<Row> {
  section: WorkflowSection;
  standing(row: Row, counter: Counter): Partial<Record<keyof SectionCounts, boolean>>;
}

const tallies: { [Name in TableName]?: Tally<RowOf<Name>> } = {
  designs: { section: 'designs', standing: () => ({ total: true }) },
  pins: {
    section: 'designs',
    standing: ({ resolved, authorId, designItemId }, { userId, uploaded }) => ({
      open: !resolved,
      waiting: !resolved && authorId !== userId && uploaded(designItemId),
    }),
  },
  builds: {
    section: 'builds',
    standing: ({ status, reviewerId }, { userId }) => ({
      total: true,
      open: status === 'uploaded' || status === 'in_review',
      waiting: status === 'in_review' && reviewerId === userId,
    }),
  },
  docs: {
    section: 'docs',
    standing: ({ decisionStatus, conflictOfId, createdBy }, { userId }) => ({
      total: true,
      open: decisionStatus === 'proposed',
      waiting: conflictOfId !== null && createdBy === userId,
    }),
  },
  bugs: {
    section: 'qa',
    standing: (bug, { userId }) => ({
      total: true,
      open: isOpenBug(bug),
      waiting: isOpenBug(bug) && bug.assigneeId === userId,
    }),
  },
  testCases: { section: 'qa', standing: () => ({ total: true }) },
  changeRequests: {
    section: 'changeRequests',
    standing: (request, counter) => ({
      total: request.state !== 'draft',
      open: request.state === 'proposed',
      waiting:
        counter.role === 'lead'
          ? canDecideRequest(request, counter, counter.leadCount)
          : request.state === 'proposed' && request.reviewerId === counter.userId,
    }),
  },
  releases: { section: 'releases', standing: ({ state }) => ({ total: true, open: state !== 'shipped' }) },
};

export const countedTables = Object.keys(tallies) as TableName[];

export function sectionOf({ table }: RowChange): WorkflowSection | undefined {
  return tallies[table]?.section;
}

/** Unlike a projection this is not idempotent, so it is only for changes that the counts don't have yet. */
export function countChanges(workflow: Workflow, changes: readonly RowChange[], counter: Counter): Workflow {
  return changes.reduce((counted, { table, kind, row, set }) => {
    const tally = tallies[table] as Tally<object> | undefined;
    if (!tally) return counted;
    const before = kind === 'create' ? {} : tally.standing(row, counter);
    const after = kind === 'remove' ? {} : tally.standing({ ...row, ...set }, counter);
    const moved = (name: keyof SectionCounts): number =>
      Math.max(0, counted[tally.section][name] + Number(after[name] ?? 0) - Number(before[name] ?? 0));
    return {
      ...counted,
      [tally.section]: { total: moved('total'), open: moved('open'), waiting: moved('waiting') },
    };
  }, workflow);
}
