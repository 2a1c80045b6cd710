import { conflict, invalid } from '../../api/errors';
import { route } from '../../api/route';
import { sprintLengthProblem } from '../../rules/sprints';
import { byId } from '../../schemas/fields';
import { newSprintRequest, sprintSchema } from '../../schemas/sprints';
import { sprintViewSchema } from '../../schemas/sprintView';
import { recordHistory } from '../history/record';
import { requireInProject, requireProject } from '../projects/lookup';
import { amountIn } from './amounts';
import { readSprintView } from './view';

export const sprintRoutes = {
  'GET /sprints/:id': route({
    summary: 'A sprint with its tasks, spend, events, burndown and budget',
    access: 'member',
    input: byId,
    output: sprintViewSchema,
    run: async (context, { id }) =>
      readSprintView(context, await requireInProject(context, context.store.sprints, id)),
  }),

  'POST /sprints': route({
    summary: 'Plan a sprint',
    access: 'lead',
    input: newSprintRequest,
    output: sprintSchema,
    status: 201,
    async run(context, { id, ...plan }) {
      await requireProject(context, plan.projectId, 'projectId');
      const problem = sprintLengthProblem(plan);
      if (problem) throw invalid('endDate', problem);
      return context.store.sprints.insert({
        ...context.stamp(id),
        ...plan,
        budgetTotal: amountIn(plan.currency, plan.budgetTotal, 'budgetTotal'),
        state: 'planned',
        timeZone: context.team.timeZone,
        workingDays: context.team.workingDays,
        startedAt: null,
        closedAt: null,
      });
    },
  }),

  'POST /sprints/:id/start': route({
    summary: 'Start a planned sprint',
    access: 'lead',
    input: byId,
    output: sprintSchema,
    async run(context, { id }) {
      const { store, team, now } = context;
      const sprint = await requireInProject(context, store.sprints, id);
      if (sprint.state !== 'planned')
        throw conflict('not_planned', `${sprint.name} is already ${sprint.state}`);
      const active = await store.sprints.first({ where: { projectId: sprint.projectId, state: 'active' } });
      if (active) throw conflict('sprint_active', `${active.name} is still active. Close it first.`);
      const { timeZone, workingDays } = team;
      await recordHistory({ ...context, editedAt: now }, timeZone, [
        {
          kind: 'sprint_started',
          refType: 'sprint',
          refId: id,
          sprintId: id,
          projectId: sprint.projectId,
          title: sprint.name,
        },
      ]);
      return store.sprints.update(sprint, { state: 'active', startedAt: now, timeZone, workingDays });
    },
  }),
};
