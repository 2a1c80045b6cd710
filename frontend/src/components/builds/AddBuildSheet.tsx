import { newBuildRequest, type Build } from '@cockpit/core/schemas/builds';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  FormSheet,
  NumberField,
  SelectField,
  TextField,
  ToggleField,
  useMemberOptions,
} from '@/components/form';
import { addBuild, useNextBuildNumber } from '@/hooks/useBuilds';
import { useEditForm } from '@/hooks/useEditForm';
import { platformOptions } from './badges';

const schema = newBuildRequest.omit({ id: true, projectId: true });

interface AddBuildSheetProps {
  projectId: string;
  /** What the form starts from: the latest build, or the failed one to supersede. */
  like: Partial<Pick<Build, 'platform' | 'version' | 'signed' | 'reviewerId'>>;
  onClose(): void;
}

export function AddBuildSheet({ projectId, like, onClose }: AddBuildSheetProps): ReactElement {
  const { t } = useTranslation();
  const reviewers = useMemberOptions(t('builds.form.later'));
  const form = useEditForm({
    schema,
    defaults: {
      platform: like.platform ?? 'ios',
      version: like.version ?? '',
      signed: like.signed ?? false,
      artifactNote: '',
      reviewerId: reviewers.find(({ value }) => value === like.reviewerId)?.value ?? null,
    },
    save: (fields) => addBuild({ projectId, ...fields }).then(onClose),
  });
  const [platform, version] = useWatch({ control: form.control, name: ['platform', 'version'] });
  const nextNumber = useNextBuildNumber({ projectId, platform, version });

  // The suggestion follows the platform and version until the user goes to the field.
  const [isOwnNumber, setOwnNumber] = useState(false);
  const { resetField, isSaving } = form;
  useEffect(() => {
    if (!isOwnNumber && !isSaving) resetField('buildNumber', { defaultValue: nextNumber, keepError: true });
  }, [isOwnNumber, isSaving, nextNumber, resetField]);

  return (
    <FormSheet form={form} title={t('builds.add')} submitLabel={t('builds.form.save')} onClose={onClose}>
      <ChipsField form={form} name="platform" label={t('builds.form.platform')} options={platformOptions} />
      <TextField
        form={form}
        name="version"
        label={t('builds.form.version')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <NumberField
        form={form}
        name="buildNumber"
        label={t('builds.form.number')}
        hint={t('builds.form.nextNumber', { number: nextNumber })}
        onFocus={() => setOwnNumber(true)}
      />
      <TextField
        form={form}
        name="artifactNote"
        label={t('builds.form.artifact')}
        hint={t('builds.form.artifactHint')}
        autoCapitalize="none"
      />
      <ToggleField form={form} name="signed" label={t('builds.signed')} />
      <SelectField form={form} name="reviewerId" label={t('builds.reviewer')} options={reviewers} />
    </FormSheet>
  );
}
