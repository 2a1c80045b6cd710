import type { Sprint } from '@cockpit/core/schemas/sprints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { formatDayRange } from '@/lib/format';
import { links, openItem } from '@/lib/links';

/** Between two sprints it leads to the planned one, which holds any work that was carried over. */
export function NoActiveSprint({ projectId, next }: { projectId: string; next?: Sprint }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const heading = { icon: 'flag', title: t('projects.noActiveSprint') } as const;
  if (next) {
    const { id, name, startDate, endDate } = next;
    return (
      <EmptyState
        {...heading}
        text={t('projects.nextPlanned', { name, dates: formatDayRange(startDate, endDate) })}
        action={{ title: t('projects.openNext', { name }), onPress: () => openItem('sprint', id) }}
      />
    );
  }
  return (
    <EmptyState
      {...heading}
      text={t(isLead ? 'projects.startHint' : 'projects.askLead')}
      action={isLead && { title: t('sprints.start'), onPress: () => router.push(links.newSprint(projectId)) }}
    />
  );
}
