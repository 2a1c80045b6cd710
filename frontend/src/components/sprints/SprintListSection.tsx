import type { SprintSummary } from '@cockpit/core/schemas/sprints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Section, ShowMore, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useSprintStage } from '@/hooks/useSprintEdits';
import { useClosedSprints, useOpenSprints } from '@/hooks/useSprints';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatDayRange } from '@/lib/format';
import { links, openItem } from '@/lib/links';
import { stageBadge } from './stageBadge';

export function SprintRow({ sprint }: { sprint: SprintSummary }): ReactElement {
  const { t } = useTranslation();
  const { outcome } = sprint;
  const points = outcome
    ? t('sprints.pointsDone', { done: outcome.total - outcome.remaining, total: outcome.total })
    : t('sprints.committed', { count: sprint.committedPoints });
  return (
    <ListRow
      title={sprint.name}
      subtitle={`${formatDayRange(sprint.startDate, sprint.endDate)} · ${points}`}
      badges={[stageBadge(useSprintStage(sprint))]}
      isUnsent={useIsUnsent(sprint.id)}
      onPress={() => openItem('sprint', sprint.id)}
    />
  );
}

export function SprintListSection({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const closed = useClosedSprints(projectId);
  const planned = useOpenSprints(projectId).filter(({ state }) => state === 'planned');
  const sprints = [...planned, ...(closed.data?.items ?? [])];
  return (
    <Section
      title={t('sprints.title')}
      icon="calendar"
      action={
        isLead && (
          <Button
            look="ghost"
            icon="add"
            title={t('sprints.plan')}
            onPress={() => router.push(links.newSprint(projectId))}
          />
        )
      }
    >
      {sprints.length === 0 && <Text color="muted">{t('sprints.noOthers')}</Text>}
      {sprints.map((sprint) => (
        <SprintRow key={sprint.id} sprint={sprint} />
      ))}
      <ShowMore read={closed} />
    </Section>
  );
}
