import { restorableUntil } from '@cockpit/core/rules/projects';
import type { ProjectSummary } from '@cockpit/core/schemas/projects';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import {
  Badge,
  Button,
  Card,
  CardGrid,
  Column,
  EmptyState,
  Gradient,
  Icon,
  ListRow,
  Loaded,
  Meter,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { restoreProject } from '@/hooks/useProjectEdits';
import { useDeletedProjects, useProjects } from '@/hooks/useProjects';
import { useToday } from '@/hooks/useToday';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatDayRange, formatInstant } from '@/lib/format';
import { links, openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import { radius, space } from '@/theme';
import { ProjectFormSheet } from './ProjectFormSheet';

function ProjectCard({
  project: { id, name, key, activeSprint, openBugCount },
}: {
  project: ProjectSummary;
}): ReactElement {
  const { t } = useTranslation();
  const isUnsent = useIsUnsent(id);
  const burndown = useToday().data?.sprints.find(({ sprint }) => sprint.id === activeSprint?.id)?.burndown;
  const progress =
    burndown && t('sprints.pointsDone', { done: burndown.total - burndown.remaining, total: burndown.total });
  return (
    <Card onPress={() => openItem('project', id)}>
      <Row gap="md">
        <Gradient name="emphasis" style={styles.key}>
          <Text variant="tag">{key}</Text>
        </Gradient>
        <Column gap="none" fill>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta">
            {activeSprint
              ? `${activeSprint.name} · ${formatDayRange(activeSprint.startDate, activeSprint.endDate)}`
              : t('projects.noActiveSprint')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      {progress && <Meter percent={burndown.progressPct ?? 0} label={t('sprints.progress')} />}
      <Row wrap spread>
        {progress && <Text variant="meta">{progress}</Text>}
        <Badge
          icon="bug"
          tone={openBugCount > 0 ? 'warning' : 'muted'}
          text={t('projects.openBugs', { count: openBugCount })}
        />
        {isUnsent && <UnsentBadge />}
      </Row>
    </Card>
  );
}

function DeletedProjects(): ReactElement | null {
  const { t } = useTranslation();
  const { now } = useClock();
  const restorable = useDeletedProjects()
    .map((project) => ({ project, until: restorableUntil(project.archivedAt ?? now) }))
    .filter(({ until }) => until > now);
  if (restorable.length === 0) return null;
  return (
    <Section title={t('projects.deleted.title')} icon="trash">
      {restorable.map(({ project, until }) => (
        <ListRow
          key={project.id}
          title={project.name}
          subtitle={t('projects.deleted.until', { date: formatInstant(until, 'long') })}
          actions={
            <Button
              look="ghost"
              title={t('projects.deleted.restore')}
              label={t('projects.edits.restore', { name: project.name })}
              onPress={() => restoreProject(project)}
            />
          }
        />
      ))}
    </Section>
  );
}

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLead, team } = useMe();
  const read = useProjects();
  const [isCreating, setCreating] = useState(false);
  const create = (): void => setCreating(true);
  return (
    <Screen
      wide
      title={t('common.tabs.projects')}
      subtitle={team.name}
      onRefresh={read.refetch}
      actions={[
        { icon: 'people', label: t('tasks.team.title'), onPress: () => router.push(links.teamWork()) },
        isLead && { icon: 'add', label: t('projects.new'), onPress: create },
      ]}
    >
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="folder-open"
              title={t('projects.empty.title')}
              text={t(isLead ? 'projects.empty.lead' : 'projects.empty.member')}
              action={isLead && { title: t('projects.empty.action'), onPress: create }}
            />
          ) : (
            <CardGrid>
              {items.map((project) => (
                <ProjectCard key={project.id} project={project} />
              ))}
            </CardGrid>
          )
        }
      </Loaded>
      {isLead && <DeletedProjects />}
      {isCreating && <ProjectFormSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
