import * as z from 'zod';
import { route } from '../../api/route';
import { byId, id } from '../../schemas/fields';
import { teamWorkSchema } from '../../schemas/planning';
import { newTaskRequest, taskChangesSchema, taskSchema, type Task } from '../../schemas/tasks';
import { notBefore } from '../history/dating';
import { recordHistory } from '../history/record';
import { checkLink, openProjectIds, requireInProject, requireProject } from '../projects/lookup';
import { checkMember } from '../teams/membership';
import { addTasks } from './addTasks';
import { changeTask } from './changeTask';
import { taskHappening } from './happenings';
import { removeTasks } from './removeTasks';
import { readTeamWork } from './teamWork';

export const taskRoutes = {
  'GET /tasks/:id': route({
    summary: 'One task',
    access: 'member',
    input: byId,
    output: taskSchema,
    run: (context, input) => requireInProject(context, context.store.tasks, input.id),
  }),

  'POST /tasks': route({
    summary: 'Add a task to an open sprint',
    access: 'member',
    input: newTaskRequest,
    output: taskSchema,
    status: 201,
    async run(context, { sprintId, ...draft }) {
      const sprint = await requireInProject(context, context.store.sprints, sprintId, 'sprintId');
      await checkMember(context, draft.assigneeId, 'assigneeId');
      await checkLink(context.store.releases, draft.releaseId, sprint.projectId, 'releaseId');
      const [task] = await addTasks(context, sprint, [draft]);
      return task as Task;
    },
  }),

  'PATCH /tasks/:id': route({
    summary: 'Change any of a task’s fields',
    access: 'member',
    input: taskChangesSchema.extend({ id }),
    output: taskSchema,
    run: async (context, { id: taskId, ...changes }) =>
      changeTask(context, await requireInProject(context, context.store.tasks, taskId), changes),
  }),

  'DELETE /tasks/:id': route({
    summary: 'Delete a task',
    access: 'lead',
    input: byId,
    output: null,
    async run(context, input) {
      const task = await requireInProject(context, context.store.tasks, input.id);
      const { timeZone } = await context.store.sprints.require(task.sprintId);
      await removeTasks(context, [task.id]);
      await recordHistory(notBefore(context, task), timeZone, [taskHappening(task, 'task_deleted')]);
    },
  }),

  'GET /team-work': route({
    summary: 'Who is on what, what they finished lately and points per person',
    access: 'member',
    input: z.object({ projectId: id.optional() }),
    output: teamWorkSchema,
    async run(context, { projectId }) {
      if (!projectId) return readTeamWork(context, await openProjectIds(context));
      await requireProject(context, projectId, 'projectId');
      return readTeamWork(context, [projectId]);
    },
  }),
};
