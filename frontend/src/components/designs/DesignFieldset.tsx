import { limits } from '@cockpit/core/rules/limits';
import type { DesignFields } from '@cockpit/core/schemas/designs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField, type Bound } from '@/components/form';
import { ReleaseField } from '@/components/releases/ReleaseField';
import { useRead } from '@/hooks/useRead';

interface DesignFieldsetProps {
  form: Bound<DesignFields>['form'];
  projectId: string;
}

export function DesignFieldset({ form, projectId }: DesignFieldsetProps): ReactElement {
  const { t } = useTranslation();
  const specs =
    useRead('GET /docs', { projectId, kind: 'spec', limit: limits.pageSize.max }).data?.items ?? [];
  const options = [
    { value: null, label: t('common.none') },
    ...specs.filter((spec) => !spec.conflictOfId).map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <>
      <TextField form={form} name="title" label={t('designs.titleField')} />
      <SelectField
        form={form}
        name="specDocId"
        label={t('designs.spec')}
        hint={t('designs.specHint')}
        options={options}
      />
      <ReleaseField form={form} name="releaseId" projectId={projectId} />
    </>
  );
}
