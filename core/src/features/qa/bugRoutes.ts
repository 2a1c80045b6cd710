import type { MemberContext } from '../../api/context';
import { route } from '../../api/route';
import { bugStatuses, entersRollup, isOpenBug } from '../../rules/bugs';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest, queryFlag } from '../../schemas/pages';
import { bugFieldsSchema, bugSchema, newBugRequest, type Bug } from '../../schemas/qa';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { forgetMentionsOf } from '../activity/forget';
import { recordActivity } from '../activity/record';
import { checkLink, openProjectIds, requireInProject, requireProject } from '../projects/lookup';
import { checkMember, hasLeft } from '../teams/membership';

async function reportIfSerious(context: MemberContext, before: Bug | null, bug: Bug): Promise<void> {
  if (!entersRollup(before?.severity ?? null, bug.severity)) return;
  const happened = before ? `Bug raised to ${bug.severity}` : `New ${bug.severity} bug`;
  await recordActivity(context, {
    type: 'qa_bug',
    projectId: bug.projectId,
    refId: bug.id,
    summary: `${happened}: ${bug.title}`,
  });
}

export const bugRoutes = {
  'GET /bugs': route({
    summary: 'Bugs of one project or of all, newest first',
    access: 'member',
    input: pageRequest.extend({ projectId: id.optional(), open: queryFlag.optional() }),
    output: pageOf(bugSchema),
    async run(context, { projectId, open, ...request }) {
      if (projectId) await requireProject(context, projectId, 'projectId');
      const statuses = bugStatuses.filter((status) => isOpenBug({ status }) === open);
      const where = {
        projectId: projectId ?? { in: await openProjectIds(context) },
        status: open === undefined ? undefined : { in: statuses },
      };
      return listPage(context.store.bugs, { where, orderBy: NEWEST_FIRST }, request);
    },
  }),

  'GET /bugs/:id': route({
    summary: 'One bug',
    access: 'member',
    input: byId,
    output: bugSchema,
    run: (context, input) => requireInProject(context, context.store.bugs, input.id),
  }),

  'POST /bugs': route({
    summary: 'Log a bug',
    access: 'member',
    input: newBugRequest,
    output: bugSchema,
    status: 201,
    async run(context, { id: bugId, ...fields }) {
      const { store, user, stamp } = context;
      await requireProject(context, fields.projectId, 'projectId');
      await checkMember(context, fields.assigneeId, 'assigneeId');
      await checkLink(store.releases, fields.releaseId, fields.projectId, 'releaseId');
      await checkLink(store.testRuns, fields.sourceRunId, fields.projectId, 'sourceRunId');
      const bug = await store.bugs.insert({ ...stamp(bugId), ...fields, reporterId: user.id });
      await reportIfSerious(context, null, bug);
      return bug;
    },
  }),

  'PATCH /bugs/:id': route({
    summary: 'Change any of a bug’s fields',
    access: 'member',
    input: bugFieldsSchema.partial().extend({ id }),
    output: bugSchema,
    async run(context, { id: bugId, ...changes }) {
      const { store } = context;
      const before = await requireInProject(context, store.bugs, bugId);
      await checkMember(context, changes.assigneeId, 'assigneeId');
      await checkLink(store.releases, changes.releaseId, before.projectId, 'releaseId');
      const reopens = !isOpenBug(before) && isOpenBug({ status: changes.status ?? before.status });
      if (reopens && (await hasLeft(context, before.assigneeId))) changes.assigneeId ??= null;
      const bug = await store.bugs.update(before, changes);
      await reportIfSerious(context, before, bug);
      return bug;
    },
  }),

  'DELETE /bugs/:id': route({
    summary: 'Delete a bug. Focus items made from it stay as free text',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, input) {
      const { store } = context;
      const bug = await requireInProject(context, store.bugs, input.id);
      await store.focusItems.updateWhere({ refId: bug.id }, { refType: 'free', refId: null });
      await forgetMentionsOf(context, [bug.id]);
      await store.bugs.remove({ id: bug.id });
    },
  }),
};
