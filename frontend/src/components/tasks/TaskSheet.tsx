import { isLockedBy } from '@cockpit/core/rules/sprints';
import { taskKey } from '@cockpit/core/rules/tasks';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import type { Task } from '@cockpit/core/schemas/tasks';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryList } from '@/components/history/HistoryList';
import { ReleasePicker } from '@/components/releases/ReleasePicker';
import { Button, Loaded, Notice, Screen, Sheet, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { useOpenSprints, useSprintView } from '@/hooks/useSprints';
import { useTask } from '@/hooks/useTask';
import { deleteTask, queueTaskChange } from '@/hooks/useTaskEdits';
import { goBack, links } from '@/lib/links';
import { TaskControls } from './TaskControls';

/** The heading has room for about this much, so a longer title is given in full below it. */
const HEADING_LENGTH = 60;

interface TaskDetailsProps {
  task: Task;
  sprint: Sprint;
  isLocked: boolean;
  onDeleted(): void;
}

function TaskDetails({ task, sprint, isLocked, onDeleted }: TaskDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  return (
    <>
      {task.title.length > HEADING_LENGTH && (
        <Text variant="large" selectable>
          {task.title}
        </Text>
      )}
      {isLocked ? (
        <Notice icon="lock-closed" text={t('tasks.locked', { sprint: sprint.name })} />
      ) : (
        <TaskControls task={task} sprint={sprint} />
      )}
      <ReleasePicker
        projectId={task.projectId}
        value={task.releaseId}
        onChange={(releaseId) => queueTaskChange(task, { releaseId }, sprint.timeZone)}
      />
      <HistoryList refId={task.id} />
      {isLead && (
        <Button
          look="danger"
          icon="trash"
          title={t('tasks.delete.action')}
          onPress={async () => (await deleteTask(task, sprint)) && onDeleted()}
        />
      )}
    </>
  );
}

export function TaskSheet(): ReactElement {
  const { t } = useTranslation();
  const read = useTask(useLocalSearchParams<{ id: string }>().id);
  const task = read.data;
  const project = useProject(task?.projectId);
  const { nameOf } = useMembers();
  const sprintRead = useSprintView(task?.sprintId);
  // A sprint that a task has just moved to may not be loaded, but the list of open ones has its row.
  const listed = useOpenSprints(task?.projectId).find(({ id }) => id === task?.sprintId);
  const sprint = sprintRead.data?.sprint ?? listed;
  const [isFromLink] = useState(() => !router.canGoBack());
  const close = (): void => goBack(task && links.board(task.sprintId));
  const facts = task
    ? [
        project && taskKey(project.key, task),
        t('common.points', { count: task.points }),
        nameOf(task.assigneeId),
      ]
    : [];

  return (
    <>
      {isFromLink && <Screen wide title={project?.name ?? t('common.appName')} subtitle={sprint?.name} />}
      <Sheet
        title={task && task.title.length <= HEADING_LENGTH ? task.title : t('tasks.one')}
        subtitle={facts.filter(Boolean).join(' · ')}
        onClose={close}
      >
        <Loaded read={read}>
          {(loaded) => (
            <Loaded read={{ ...sprintRead, data: sprint }}>
              {(own) => (
                <TaskDetails
                  task={loaded}
                  sprint={own}
                  isLocked={isLockedBy(sprintRead.data?.snapshot ?? null, loaded)}
                  onDeleted={close}
                />
              )}
            </Loaded>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
