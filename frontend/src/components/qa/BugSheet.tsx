import { bugSeverities } from '@cockpit/core/rules/bugs';
import { bugFieldsSchema, type Bug, type BugFields } from '@cockpit/core/schemas/qa';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField, FormSheet, SelectField, TextField, useMemberOptions } from '@/components/form';
import { ReleaseField } from '@/components/releases/ReleaseField';
import { changeBug, logBug } from '@/hooks/useBugs';
import { useEditForm } from '@/hooks/useEditForm';
import { openItem } from '@/lib/links';
import { showSnack } from '@/store/snackbar';

const BLANK: BugFields = {
  title: '',
  severity: 'medium',
  steps: '',
  status: 'open',
  assigneeId: null,
  releaseId: null,
};

interface BugFormProps {
  projectId: string;
  title: string;
  defaults: BugFields;
  save(values: BugFields, changed: Partial<BugFields>): Promise<unknown>;
  onClose(): void;
}

function BugForm({ projectId, defaults, save, ...sheet }: BugFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: bugFieldsSchema,
    defaults,
    save: (values, changed) => save(values, changed).then(sheet.onClose),
  });
  const severities = bugSeverities.map((value) => ({ value, label: t(`qa.severities.${value}`) }));
  const members = useMemberOptions(t('common.unassigned'));
  return (
    <FormSheet {...sheet} form={form} submitLabel={t('qa.saveBug')}>
      <TextField form={form} name="title" label={t('qa.titleField')} autoFocus={!defaults.title} />
      <ChipsField form={form} name="severity" label={t('qa.severity')} options={severities} />
      <TextField form={form} name="steps" label={t('qa.stepsToReproduce')} multiline />
      <SelectField form={form} name="assigneeId" label={t('qa.assignee')} options={members} />
      <ReleaseField form={form} name="releaseId" projectId={projectId} />
    </FormSheet>
  );
}

interface NewBugSheetProps extends Pick<BugFormProps, 'projectId' | 'onClose'> {
  fromRun?: Pick<Bug, 'title' | 'steps' | 'sourceRunId'>;
}

export function NewBugSheet({ fromRun, ...rest }: NewBugSheetProps): ReactElement {
  const { t } = useTranslation();
  async function save(fields: BugFields): Promise<void> {
    const id = await logBug({
      ...fields,
      projectId: rest.projectId,
      sourceRunId: fromRun?.sourceRunId ?? null,
    });
    const action = { label: t('qa.view'), onPress: () => openItem('bug', id) };
    if (fromRun) showSnack({ message: t('qa.bugLogged'), action });
  }
  return <BugForm {...rest} title={t('qa.logBug')} defaults={{ ...BLANK, ...fromRun }} save={save} />;
}

export function EditBugSheet({ bug, onClose }: { bug: Bug; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <BugForm
      projectId={bug.projectId}
      title={t('qa.editBug')}
      defaults={bug}
      save={(_values, changed) => changeBug(bug, changed)}
      onClose={onClose}
    />
  );
}
