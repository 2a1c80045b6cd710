import { taskKey } from '@cockpit/core/rules/tasks';
import type { Project } from '@cockpit/core/schemas/projects';
import type { Task } from '@cockpit/core/schemas/tasks';
import { t } from '@/lib/i18n';

/** Such as "APP-7 · 5 points". */
export function describeTask(task: Task, projects: Project[] = []): string {
  const project = projects.find(({ id }) => id === task.projectId);
  const name = (project && taskKey(project.key, task)) ?? t('focus.kinds.task');
  return `${name} · ${t('common.points', { count: task.points })}`;
}
