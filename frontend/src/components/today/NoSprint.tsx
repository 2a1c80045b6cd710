import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, type ButtonProps } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useNextPlannedSprint } from '@/hooks/useSprints';
import { formatDayRange } from '@/lib/format';
import { t } from '@/lib/i18n';
import { links, openItem } from '@/lib/links';

export function NoSprint(): ReactElement {
  const { isLead } = useMe();
  const next = useNextPlannedSprint();
  const planned =
    next &&
    t('projects.nextPlanned', { name: next.name, dates: formatDayRange(next.startDate, next.endDate) });
  const leadAction: ButtonProps = {
    title: t('today.startSprint'),
    icon: 'play',
    onPress: () => router.push(links.newSprint(next?.projectId)),
  };
  const memberAction: ButtonProps = next
    ? { title: t('projects.openNext', { name: next.name }), onPress: () => openItem('sprint', next.id) }
    : { title: t('today.seeProjects'), onPress: () => router.navigate(links.projects) };
  return (
    <EmptyState
      icon="speedometer"
      title={t('today.noSprint')}
      text={
        isLead ? [planned, t('today.noSprintLead')].join(' ').trim() : (planned ?? t('today.noSprintMember'))
      }
      action={isLead ? leadAction : { ...memberAction, look: 'ghost' }}
    />
  );
}
