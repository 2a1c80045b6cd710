import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';

export function NoSprint(): ReactElement {
  const { isLead } = useMe();
  return (
    <EmptyState
      icon="speedometer"
      title={t('today.noSprint')}
      text={t(isLead ? 'today.noSprintLead' : 'today.noSprintMember')}
      action={
        isLead
          ? { title: t('today.startSprint'), icon: 'play', onPress: () => router.push(links.newSprint()) }
          : { title: t('today.seeProjects'), look: 'ghost', onPress: () => router.navigate(links.projects) }
      }
    />
  );
}
