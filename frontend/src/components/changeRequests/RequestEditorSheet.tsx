import {
  changeRequestChangesSchema,
  type ChangeRequest,
  type ChangeRequestState,
} from '@cockpit/core/schemas/changeRequests';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, NumberField, SelectField, TextField, useMemberOptions } from '@/components/form';
import { Button } from '@/components/ui';
import { editChangeRequest, proposeDraft, saveDraft } from '@/hooks/useChangeRequests';
import { useEditForm } from '@/hooks/useEditForm';
import { useMe } from '@/hooks/useMe';
import { saveEdit } from '@/lib/edits';
import { Consequence } from './Consequence';

const schema = changeRequestChangesSchema.omit({ releaseId: true }).required();

interface RequestEditorSheetProps {
  projectId: string;
  /** Without it, the sheet makes a new one. */
  request?: ChangeRequest;
  onCreated?(state: ChangeRequestState): void;
  onClose(): void;
}

export function RequestEditorSheet({
  projectId,
  request,
  onCreated,
  onClose,
}: RequestEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const reviewers = useMemberOptions(t('changeRequests.form.nobody')).filter(
    ({ value }) => value !== user.id,
  );
  const createAs = useRef<ChangeRequestState>('draft');
  const { title = '', description = '', pointsDelta, reviewerId = null } = request ?? {};
  const form = useEditForm({
    schema,
    defaults: { title, description, pointsDelta, reviewerId },
    async save(fields, changed) {
      if (request) await editChangeRequest(request, changed, saveEdit);
      else {
        const draft = await saveDraft(projectId, { ...fields, releaseId: null });
        if (createAs.current === 'proposed') proposeDraft(draft);
        onCreated?.(createAs.current);
      }
      onClose();
    },
  });
  const typedPoints = useWatch({ control: form.control, name: 'pointsDelta' });

  function submitAs(state: ChangeRequestState): void {
    createAs.current = state;
    form.submit();
  }

  return (
    <FormSheet
      form={{ ...form, submit: () => submitAs('proposed') }}
      title={t(request ? 'changeRequests.edit' : 'changeRequests.new')}
      submitLabel={t(request ? 'common.save' : 'changeRequests.propose')}
      otherActions={
        !request && (
          <Button
            look="ghost"
            title={t('changeRequests.form.saveDraft')}
            disabled={form.isSaving}
            onPress={() => submitAs('draft')}
          />
        )
      }
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('changeRequests.form.title')} autoFocus={!request} />
      <TextField form={form} name="description" label={t('changeRequests.form.description')} multiline />
      <NumberField
        form={form}
        name="pointsDelta"
        label={t('changeRequests.form.pointsDelta')}
        hint={t('changeRequests.form.pointsHint')}
        signed
      />
      {Number.isInteger(typedPoints) && <Consequence projectId={projectId} pointsDelta={typedPoints} />}
      <SelectField
        form={form}
        name="reviewerId"
        label={t('changeRequests.form.reviewer')}
        hint={t('changeRequests.form.reviewerHint')}
        options={reviewers}
      />
    </FormSheet>
  );
}
