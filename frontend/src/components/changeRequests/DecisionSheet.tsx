import { fitsOneTask } from '@cockpit/core/rules/changeRequests';
import { decisionRequest, type ChangeRequest } from '@cockpit/core/schemas/changeRequests';
import { taskSchema } from '@cockpit/core/schemas/tasks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, NumberField, SelectField, TextField, useMemberOptions } from '@/components/form';
import { Card, Text, Toggle } from '@/components/ui';
import { saveDecision, useAffectedSprint, type Decision } from '@/hooks/useChangeRequests';
import { useEditForm } from '@/hooks/useEditForm';
import { showSnack } from '@/store/snackbar';
import { Consequence } from './Consequence';

const schema = decisionRequest
  .pick({ note: true })
  .extend({ task: taskSchema.pick({ points: true, assigneeId: true }) });

export interface Deciding {
  /** As it read when the Lead tapped. If it is edited after that, the server refuses the decision. */
  request: ChangeRequest;
  decision: Decision;
}

export function DecisionSheet({ request, decision, onClose }: Deciding & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { title, description, projectId, pointsDelta } = request;
  const view = useAffectedSprint(projectId);
  const assignees = useMemberOptions(t('common.unassigned'));
  const sprintForTask = decision === 'approved' && pointsDelta >= 0 ? view?.sprint : undefined;
  const [wantsTask, setWantsTask] = useState(pointsDelta > 0 && fitsOneTask(pointsDelta));
  const addsTask = wantsTask && sprintForTask !== undefined;
  const form = useEditForm({
    schema,
    defaults: { note: '', task: { points: fitsOneTask(pointsDelta) ? pointsDelta : 0, assigneeId: null } },
    async save({ note, task }) {
      const { status } = await saveDecision(request, { decision, note, task: addsTask ? task : undefined });
      if (status === 'saved')
        showSnack({ message: t(`changeRequests.decision.done.${decision}`, { title }) });
      onClose();
    },
  });

  function toggleTask(isWanted: boolean): void {
    form.resetField('task.points');
    setWantsTask(isWanted);
  }

  return (
    <FormSheet
      form={form}
      title={t(`changeRequests.decision.title.${decision}`)}
      submitLabel={t(`changeRequests.decision.submit.${decision}`)}
      onClose={onClose}
    >
      <Card tone="warm">
        <Text variant="row">{title}</Text>
        {description ? <Text numberOfLines={6}>{description}</Text> : null}
        <Consequence projectId={projectId} pointsDelta={pointsDelta} />
      </Card>
      {sprintForTask && (
        <Toggle
          label={t('changeRequests.decision.addTask')}
          hint={t('changeRequests.decision.addTaskHint', { sprint: sprintForTask.name })}
          value={wantsTask}
          onChange={toggleTask}
        />
      )}
      {addsTask && (
        <>
          <NumberField form={form} name="task.points" label={t('changeRequests.decision.taskPoints')} />
          <SelectField
            form={form}
            name="task.assigneeId"
            label={t('changeRequests.decision.assignee')}
            options={assignees}
          />
        </>
      )}
      <TextField form={form} name="note" label={t('changeRequests.decision.note')} multiline />
    </FormSheet>
  );
}
