import { route } from '../../api/route';
import { byId, id } from '../../schemas/fields';
import { newTaskRequest, taskChangesSchema, taskSchema, type Task } from '../../schemas/tasks';
import { checkLink, requireInProject } from '../projects/lookup';
import { checkMember } from '../teams/membership';
import { addTasks } from './addTasks';
import { changeTask } from './changeTask';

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
};
