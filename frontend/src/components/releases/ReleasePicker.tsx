import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/form';
import { useRelease, useReleaseGroups } from '@/hooks/useReleases';

interface ReleasePickerProps {
  projectId: string;
  value: string | null;
  onChange(releaseId: string | null): void;
}

/** Ties an item to a release of its project. What is still to ship comes first. */
export function ReleasePicker({ projectId, value, onChange }: ReleasePickerProps): ReactElement {
  const { t } = useTranslation();
  const { in_review: inReview, planned, shipped } = useReleaseGroups(projectId);
  const pages = [inReview.data, planned.data, shipped.data];
  const listed = pages.flatMap((page) => page?.items ?? []);
  const isLoaded = pages.every(Boolean);
  const unlisted = useRelease(isLoaded && !listed.some(({ id }) => id === value) ? value : null).data;
  const options = [...(unlisted ? [unlisted] : []), ...listed].map(({ id, version, state }) => ({
    value: id,
    label: t('releases.picker.option', { version, state: t(`releases.state.${state}`) }),
  }));
  const hasNone = isLoaded && options.length === 0 && value === null;
  return (
    <Select<string | null>
      label={t('releases.one')}
      disabled={hasNone}
      hint={hasNone ? t('releases.picker.none') : undefined}
      options={[{ value: null, label: t('common.none') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
