import type { Sprint } from '@cockpit/core/schemas/sprints';
import { taskSchema, type Task } from '@cockpit/core/schemas/tasks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  FormSheet,
  NumberField,
  SelectField,
  TextField,
  useMemberOptions,
} from '@/components/form';
import { useEditForm } from '@/hooks/useEditForm';
import { addTask, saveTask, type TaskDraft } from '@/hooks/useTaskEdits';
import { statusOptions } from './statusOptions';

const schema = taskSchema.pick({ title: true, points: true, assigneeId: true, status: true });
const BLANK: TaskDraft = { title: '', points: 1, assigneeId: null, status: 'todo' };

interface TaskFormSheetProps {
  sprint: Sprint;
  /** Without one, it adds a task. */
  task?: Task;
  onClose(): void;
}

export function TaskFormSheet({ sprint, task, onClose }: TaskFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const assignees = useMemberOptions(t('common.unassigned'));
  const { title, points, assigneeId, status } = task ?? BLANK;
  const form = useEditForm({
    schema,
    defaults: { title, points, assigneeId, status },
    async save(values, changed) {
      await (task ? saveTask(task, changed, sprint.timeZone) : addTask(sprint, values));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      subtitle={sprint.name}
      submitLabel={t(task ? 'common.save' : 'tasks.add')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="title"
        label={t('tasks.fields.title')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <NumberField form={form} name="points" label={t('tasks.fields.points')} onSubmitEditing={form.submit} />
      <SelectField form={form} name="assigneeId" label={t('tasks.fields.assignee')} options={assignees} />
      <ChipsField form={form} name="status" label={t('tasks.fields.status')} options={statusOptions()} />
    </FormSheet>
  );
}
