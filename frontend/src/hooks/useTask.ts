import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { Task } from '@cockpit/core/schemas/tasks';
import { useRead, type Read } from './useRead';
import { useToday } from './useToday';
import { useUnsentRow } from './useUnsentEdits';
import { useWorkspace } from './useWorkspace';

/** A task opens at once, and offline too, from any sprint that this device has seen. */
export function useTask(taskId: string): Read<Task> {
  const { queryClient } = useWorkspace();
  const unsent = useUnsentRow('tasks', taskId);
  const opened = queryClient
    .getQueriesData<SprintView>({ queryKey: ['GET /sprints/:id'] })
    .map(([, view]) => view);
  const views = [...(useToday().data?.sprints ?? []), ...opened];
  const known = views.flatMap((view) => view?.tasks ?? []).find(({ id }) => id === taskId);
  return useRead('GET /tasks/:id', { id: taskId }, { fallback: known ?? unsent });
}
