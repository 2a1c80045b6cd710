import { taskKey } from '@cockpit/core/rules/tasks';
import type { Task, TaskStatus } from '@cockpit/core/schemas/tasks';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ListRow, type IconName } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { advanceTask } from '@/hooks/useTaskEdits';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { openItem } from '@/lib/links';
import type { Tone } from '@/theme';

export const statusLooks: Record<TaskStatus, { tone: Tone; icon: IconName }> = {
  todo: { tone: 'muted', icon: 'ellipse-outline' },
  doing: { tone: 'info', icon: 'play-circle' },
  done: { tone: 'success', icon: 'checkmark-circle' },
};

const advanceIcons: Record<TaskStatus, IconName> = { todo: 'play', doing: 'checkmark', done: 'arrow-undo' };

interface TaskRowProps {
  task: Task;
  /** The sprint's zone. With it, the row has the button that moves the task on. */
  movesInZone?: string;
  showsStatus?: boolean;
  /** Inside a card about its assignee, whose name it then leaves out. */
  bare?: boolean;
  /** In place of the move button. */
  action?: ReactNode;
}

export const TaskRow = memo(function TaskRow({
  task,
  movesInZone,
  showsStatus,
  bare,
  action,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, title, status, assigneeId, blockedReason } = task;
  const project = useProject(task.projectId);
  const { nameOf, shortNameOf } = useMembers();
  const facts = [
    project && taskKey(project.key, task),
    t('common.points', { count: task.points }),
    !bare && shortNameOf(assigneeId),
  ];
  const advance = movesInZone !== undefined && (
    <IconButton
      icon={advanceIcons[status]}
      look={status === 'done' ? 'quiet' : 'ghost'}
      color={status === 'doing' ? 'success' : undefined}
      label={t(`tasks.advance.${status}`, { title })}
      onPress={() => advanceTask(task, movesInZone)}
    />
  );
  return (
    <ListRow
      bare={bare}
      title={title}
      subtitle={facts.filter(Boolean).join(' · ') + (blockedReason ? `\n${blockedReason}` : '')}
      leading={!bare && <Avatar name={assigneeId ? nameOf(assigneeId) : null} />}
      badges={[
        showsStatus && { text: t(`tasks.status.${status}`), ...statusLooks[status] },
        blockedReason !== null && { text: t('tasks.blocked.badge'), tone: 'danger', icon: 'hand-left' },
      ]}
      isUnsent={useIsUnsent(id)}
      onPress={() => openItem('task', id)}
      actions={action ?? advance}
    />
  );
});
