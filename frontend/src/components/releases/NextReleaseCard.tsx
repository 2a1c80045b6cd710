import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';
import { useNextRelease } from '@/hooks/useReleases';
import { links, openItem } from '@/lib/links';
import { ReleaseSummary } from './ReleaseSummary';

export function NextReleaseCard(): ReactElement | null {
  const { t } = useTranslation();
  const release = useNextRelease().data?.release;
  const project = useProject(release?.projectId);
  if (!release) return null;
  return (
    <Section
      title={t('releases.next')}
      icon="rocket"
      action={
        <Button
          look="quiet"
          title={t('releases.timeline')}
          onPress={() => router.push(links.room(release.projectId, 'releases'))}
        />
      }
    >
      <Card onPress={() => openItem('release', release.id)}>
        <ReleaseSummary release={release} name={`${project?.name ?? t('releases.one')} ${release.version}`} />
      </Card>
    </Section>
  );
}
