import { buildLabel } from '@cockpit/core/rules/builds';
import { buildResultRequest, type Build } from '@cockpit/core/schemas/builds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '@/components/form';
import { Text } from '@/components/ui';
import { saveBuildResult, type Verdict } from '@/hooks/useBuilds';
import { useEditForm } from '@/hooks/useEditForm';

const schema = buildResultRequest.pick({ note: true });

export interface Settling {
  build: Build;
  result: Verdict;
}

export function BuildResultSheet({ build, result, onClose }: Settling & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema,
    defaults: { note: '' },
    save: ({ note }) => saveBuildResult(build, result, note || null).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t(`builds.result.title.${result}`, { build: buildLabel(build) })}
      submitLabel={t(`builds.result.submit.${result}`)}
      onClose={onClose}
    >
      {build.artifactNote ? <Text numberOfLines={4}>{build.artifactNote}</Text> : null}
      <TextField form={form} name="note" label={t(`builds.result.note.${result}`)} multiline />
    </FormSheet>
  );
}
