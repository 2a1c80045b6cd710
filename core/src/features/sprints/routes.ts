import type { MemberContext } from '../../api/context';
import { route } from '../../api/route';
import { sprintStatesOf } from '../../rules/sprints';
import { byId, id } from '../../schemas/fields';
import { pageOf, pageRequest } from '../../schemas/pages';
import { planningSchema } from '../../schemas/planning';
import {
  newSprintRequest,
  sprintChangesSchema,
  sprintSchema,
  sprintStateFilter,
  sprintSummarySchema,
  type Sprint,
} from '../../schemas/sprints';
import { sprintViewSchema } from '../../schemas/sprintView';
import { listPage } from '../../store/paging';
import { openProjectIds, requireInProject, requireProject } from '../projects/lookup';
import { changeSprint, checkPlan, deleteSprint } from './editing';
import { closeSprint, startSprint } from './lifecycle';
import { LATEST_START_FIRST, readPlanning, withOutcomes } from './planning';
import { readSprintView } from './view';

function requireSprint(context: MemberContext, sprintId: string): Promise<Sprint> {
  return requireInProject(context, context.store.sprints, sprintId);
}

export const sprintRoutes = {
  'GET /sprints': route({
    summary: 'Sprints, the latest start first. The state `open` means planned or active',
    access: 'member',
    input: pageRequest.extend({ projectId: id.optional(), state: sprintStateFilter.optional() }),
    output: pageOf(sprintSummarySchema),
    async run(context, { projectId, state, ...request }) {
      if (projectId) await requireProject(context, projectId, 'projectId');
      const where = {
        projectId: projectId ?? { in: await openProjectIds(context) },
        state: { in: sprintStatesOf(state) },
      };
      const page = await listPage(context.store.sprints, { where, orderBy: LATEST_START_FIRST }, request);
      return { ...page, items: await withOutcomes(context, page.items) };
    },
  }),

  'GET /sprints/:id': route({
    summary: 'A sprint with its tasks, spend, events, burndown and budget',
    access: 'member',
    input: byId,
    output: sprintViewSchema,
    run: async (context, input) => readSprintView(context, await requireSprint(context, input.id)),
  }),

  'GET /projects/:id/planning': route({
    summary: 'Recent velocity, and the work and scope that no sprint holds yet',
    access: 'member',
    input: byId,
    output: planningSchema,
    run: async (context, input) => readPlanning(context, (await requireProject(context, input.id)).id),
  }),

  'POST /sprints': route({
    summary: 'Plan a sprint',
    access: 'lead',
    input: newSprintRequest,
    output: sprintSchema,
    status: 201,
    async run(context, { id: sprintId, ...plan }) {
      await requireProject(context, plan.projectId, 'projectId');
      return context.store.sprints.insert({
        ...context.stamp(sprintId),
        ...plan,
        ...checkPlan(plan),
        state: 'planned',
        timeZone: context.team.timeZone,
        workingDays: context.team.workingDays,
        startedAt: null,
        closedAt: null,
      });
    },
  }),

  'PATCH /sprints/:id': route({
    summary: 'Change a sprint that isn’t closed',
    access: 'lead',
    input: sprintChangesSchema.extend({ id }),
    output: sprintSchema,
    run: async (context, { id: sprintId, ...changes }) =>
      changeSprint(context, await requireSprint(context, sprintId), changes),
  }),

  'POST /sprints/:id/start': route({
    summary: 'Start a planned sprint',
    access: 'lead',
    input: byId,
    output: sprintSchema,
    run: async (context, input) => startSprint(context, await requireSprint(context, input.id)),
  }),

  'POST /sprints/:id/close': route({
    summary: 'Close the active sprint, carrying unfinished tasks to a planned one or leaving them',
    access: 'lead',
    input: byId.extend({ carryToSprintId: id.nullish() }),
    output: sprintSchema,
    run: async (context, input) =>
      closeSprint(context, await requireSprint(context, input.id), input.carryToSprintId ?? null),
  }),

  'DELETE /sprints/:id': route({
    summary: 'Delete a sprint with its tasks and spend, and cancel its events',
    access: 'lead',
    input: byId,
    output: null,
    run: async (context, input) => deleteSprint(context, await requireSprint(context, input.id)),
  }),
};
