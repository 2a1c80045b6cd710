import { route } from '../../api/route';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { testCaseFieldsSchema, testCaseSchema } from '../../schemas/qa';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import { forgetMentionsOf } from '../activity/forget';
import { requireInProject, requireProject } from '../projects/lookup';
import { removeRuns } from './removeRuns';

export const testCaseRoutes = {
  'GET /test-cases': route({
    summary: 'A project’s test cases, newest first',
    access: 'member',
    input: pageRequest.extend({ projectId: id }),
    output: pageOf(testCaseSchema),
    async run(context, { projectId, ...request }) {
      await requireProject(context, projectId, 'projectId');
      return listPage(context.store.testCases, { where: { projectId }, orderBy: NEWEST_FIRST }, request);
    },
  }),

  'GET /test-cases/:id': route({
    summary: 'One test case',
    access: 'member',
    input: byId,
    output: testCaseSchema,
    run: (context, input) => requireInProject(context, context.store.testCases, input.id),
  }),

  'POST /test-cases': route({
    summary: 'Write a test case',
    access: 'member',
    input: testCaseFieldsSchema.extend({ id: id.optional(), projectId: id }),
    output: testCaseSchema,
    status: 201,
    async run(context, { id: caseId, ...fields }) {
      await requireProject(context, fields.projectId, 'projectId');
      return context.store.testCases.insert({
        ...context.stamp(caseId),
        ...fields,
        createdBy: context.user.id,
      });
    },
  }),

  'PATCH /test-cases/:id': route({
    summary: 'Change a test case’s title or steps. Earlier runs keep theirs',
    access: 'member',
    input: testCaseFieldsSchema.partial().extend({ id }),
    output: testCaseSchema,
    async run(context, { id: caseId, ...changes }) {
      const { testCases } = context.store;
      return testCases.update(await requireInProject(context, testCases, caseId), changes);
    },
  }),

  'DELETE /test-cases/:id': route({
    summary: 'Delete a test case and its runs. Bugs logged from them stay',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, input) {
      const testCase = await requireInProject(context, context.store.testCases, input.id);
      await removeRuns(context, { projectId: testCase.projectId, testCaseId: testCase.id });
      await forgetMentionsOf(context, [testCase.id]);
      await context.store.testCases.remove({ id: testCase.id });
    },
  }),
};
