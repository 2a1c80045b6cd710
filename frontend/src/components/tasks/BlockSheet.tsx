import { taskSchema, type Task } from '@cockpit/core/schemas/tasks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormSheet, TextField } from '@/components/form';
import { useEditForm } from '@/hooks/useEditForm';
import { saveTask } from '@/hooks/useTaskEdits';

const schema = z.object({ blockedReason: taskSchema.shape.blockedReason.unwrap() });

export function BlockSheet({
  task,
  timeZone,
  onClose,
}: {
  task: Task;
  timeZone: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema,
    defaults: { blockedReason: task.blockedReason ?? '' },
    save: (values) => saveTask(task, values, timeZone).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('tasks.blocked.mark')}
      subtitle={task.title}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="blockedReason"
        label={t('tasks.blocked.reason')}
        hint={t('tasks.blocked.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
