import { openItemFor } from '@cockpit/core/rules/focus';
import { searchable } from '@cockpit/core/rules/searchable';
import type { Today } from '@cockpit/core/schemas/today';
import { useDeferredValue } from 'react';
import type { FocusDraft } from '@/hooks/useFocusEdits';
import { useProjects } from '@/hooks/useProjects';
import { useRead } from '@/hooks/useRead';
import { useWorkspace } from '@/hooks/useWorkspace';
import { t } from '@/lib/i18n';
import { describeTask } from './describeTask';

export interface Suggestion {
  draft: FocusDraft;
  detail: string;
}

const MOST_OF_A_KIND = 12;

/** With nothing typed, the user's own open tasks and bugs. With text, those that match, and then anyone's tasks. */
export function useSuggestions(today: Today, typed: string): Suggestion[] {
  const { userId } = useWorkspace();
  const projects = useProjects().data?.items;
  const hasPainted = useDeferredValue(true, false);
  const bugs = useRead('GET /focus/bugs', hasPainted ? {} : null).data?.items ?? [];
  const keyOf = new Map(projects?.map(({ id, key }) => [id, key]));
  const words = searchable(typed).split(/\s+/).filter(Boolean);
  const matches = (text: string): boolean => words.every((word) => searchable(text).includes(word));

  const tasks = today.sprints
    .flatMap((view) => view.tasks)
    .filter(({ status, assigneeId }) => status !== 'done' && (words.length > 0 || assigneeId === userId))
    .filter(({ title, projectId, number }) => matches(`${title} ${keyOf.get(projectId)}-${number}`));
  const suggestTasks = (isWanted: (task: (typeof tasks)[number]) => boolean): Suggestion[] =>
    tasks
      .filter(isWanted)
      .slice(0, MOST_OF_A_KIND)
      .map((task) => ({
        draft: { refType: 'task', refId: task.id, text: task.title },
        detail: describeTask(task, projects),
      }));
  const isUnlisted = ({ id }: { id: string }): boolean => !openItemFor(today, id);

  return [
    ...suggestTasks((task) => task.assigneeId === userId && isUnlisted(task)),
    ...bugs
      .filter((bug) => isUnlisted(bug) && matches(bug.title))
      .map((bug): Suggestion => ({
        draft: { refType: 'bug', refId: bug.id, text: bug.title },
        detail: t('focus.kinds.bug'),
      })),
    ...suggestTasks((task) => task.assigneeId !== userId && isUnlisted(task)),
  ];
}
