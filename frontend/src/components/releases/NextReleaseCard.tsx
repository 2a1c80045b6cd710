import { router } from 'expo-router';
import { memo, useDeferredValue, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';
import { useNextRelease } from '@/hooks/useReleases';
import { links, openItem } from '@/lib/links';
import { ReleaseSummary } from './ReleaseSummary';

const ReleaseSection = memo(function ReleaseSection({
  release,
}: Pick<ComponentProps<typeof ReleaseSummary>, 'release'>): ReactElement {
  const { t } = useTranslation();
  const project = useProject(release.projectId);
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
});

/** It follows a frame behind, so that ticking a task paints sooner. */
export function NextReleaseCard(): ReactElement | null {
  const release = useDeferredValue(useNextRelease().data?.release);
  return release ? <ReleaseSection release={release} /> : null;
}
