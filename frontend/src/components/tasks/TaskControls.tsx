import { usualEstimates } from '@cockpit/core/rules/board';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import type { Task, TaskChanges } from '@cockpit/core/schemas/tasks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddToFocusButton } from '@/components/focus/AddToFocusButton';
import { Field, Select, useMemberOptions } from '@/components/form';
import { Button, Chips, Column, Notice, Row, Segments } from '@/components/ui';
import { useOpenSprints } from '@/hooks/useSprints';
import { queueTaskChange, statusChange } from '@/hooks/useTaskEdits';
import { BlockSheet } from './BlockSheet';
import { statusOptions } from './statusOptions';
import { TaskFormSheet } from './TaskFormSheet';

/** Each control saves as it is used. */
export function TaskControls({ task, sprint }: { task: Task; sprint: Sprint }): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<'form' | 'block' | null>(null);
  const assignees = useMemberOptions(t('common.unassigned'));
  const otherSprints = useOpenSprints(task.projectId).filter(({ id }) => id !== sprint.id);
  const estimates = [...new Set([...usualEstimates, task.points])].sort((a, b) => a - b);
  const isDone = task.status === 'done';
  const setter =
    <Name extends keyof TaskChanges>(field: Name) =>
    (value: Task[Name]) => {
      if (value !== task[field]) queueTaskChange(task, { [field]: value }, sprint.timeZone);
    };

  return (
    <>
      <Segments
        label={t('tasks.fields.status')}
        options={statusOptions()}
        value={task.status}
        onChange={(status) =>
          status !== task.status && queueTaskChange(task, statusChange(task, status), sprint.timeZone)
        }
      />
      {task.blockedReason !== null && (
        <Notice
          tone="danger"
          icon="hand-left"
          text={t('tasks.blocked.because', { reason: task.blockedReason })}
        >
          <Button
            look="ghost"
            title={t('tasks.blocked.clear')}
            onPress={() => setter('blockedReason')(null)}
          />
          <Button look="quiet" title={t('tasks.blocked.change')} onPress={() => setOpened('block')} />
        </Notice>
      )}
      <Row wrap>
        {!isDone && (
          <Column style={styles.action}>
            <AddToFocusButton refType="task" refId={task.id} text={task.title} />
          </Column>
        )}
        {!isDone && task.blockedReason === null && (
          <Button
            look="ghost"
            style={styles.action}
            icon="hand-left"
            title={t('tasks.blocked.mark')}
            onPress={() => setOpened('block')}
          />
        )}
        <Button
          look="ghost"
          style={styles.action}
          icon="create"
          title={t('tasks.edit')}
          onPress={() => setOpened('form')}
        />
      </Row>
      <Field label={t('tasks.fields.points')}>
        <Chips
          label={t('tasks.fields.points')}
          options={estimates.map((value) => ({ value, label: String(value) }))}
          value={task.points}
          onChange={setter('points')}
        />
      </Field>
      <Select
        label={t('tasks.fields.assignee')}
        options={assignees}
        value={task.assigneeId}
        onChange={setter('assigneeId')}
      />
      <Select
        label={t('tasks.fields.sprint')}
        hint={otherSprints.length === 0 ? t('tasks.noOtherSprint') : undefined}
        disabled={otherSprints.length === 0}
        options={[sprint, ...otherSprints].map(({ id, name, state }) => ({
          value: id,
          label: `${name} · ${t(`sprints.stage.${state}`)}`,
        }))}
        value={task.sprintId}
        onChange={setter('sprintId')}
      />
      {opened === 'form' && <TaskFormSheet sprint={sprint} task={task} onClose={() => setOpened(null)} />}
      {opened === 'block' && (
        <BlockSheet task={task} timeZone={sprint.timeZone} onClose={() => setOpened(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
