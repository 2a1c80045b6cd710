import type { ProjectionsFor } from '../../offline/projection';
import { applyToList, applyToRow } from '../../offline/rowChanges';
import { latestDoneFirst } from '../../rules/tasks';
import type { Task } from '../../schemas/tasks';
import type { taskRoutes } from './routes';

export const taskProjections: ProjectionsFor<typeof taskRoutes> = {
  'GET /tasks/:id': {
    tables: ['projects', 'tasks'],
    apply: (task, changes) => applyToRow(task, changes, 'tasks'),
  },
  'GET /team-work': {
    tables: ['projects', 'sprints', 'tasks'],
    apply(work, changes, { projectId }) {
      const isShown = (task: Task): boolean => !projectId || task.projectId === projectId;
      const current = applyToList(work.current, changes, 'tasks', {
        belongs: (task) => isShown(task) && (task.status === 'doing' || task.blockedReason !== null),
      });
      const finished = applyToList(work.finished, changes, 'tasks', {
        belongs: (task) => isShown(task) && task.status === 'done',
        compare: latestDoneFirst,
      });
      return current === work.current && finished === work.finished ? work : { ...work, current, finished };
    },
  },
};
