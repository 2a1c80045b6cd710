import { computePace } from '@cockpit/core/rules/pace';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Column, Meter, Row, Text } from '@/components/ui';
import { Figure } from '@/components/ui/Figure';
import { useMe } from '@/hooks/useMe';
import { useSprintStage } from '@/hooks/useSprintEdits';
import { formatDayRange, formatNumber, formatPercent } from '@/lib/format';
import { links, openItem } from '@/lib/links';
import { space } from '@/theme';
import { NextStageButton } from './NextStageButton';
import { stageBadge } from './stageBadge';

/** A project's active sprint at a glance. */
export function SprintHeaderCard({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const { sprint, burndown } = view;
  const { remaining, progressPct } = burndown;
  const { workingDaysLeft } = computePace(view);
  return (
    <Card tone="warm">
      <Column gap="none">
        <Row spread wrap gap="xs">
          <Text variant="title" level={2}>
            {sprint.name}
          </Text>
          <Badge {...stageBadge(useSprintStage(sprint))} />
        </Row>
        <Text variant="meta">{formatDayRange(sprint.startDate, sprint.endDate)}</Text>
      </Column>
      <Row top wrap>
        <Figure
          value={formatNumber(Math.abs(remaining))}
          caption={t(remaining < 0 ? 'sprints.figures.beyond' : 'sprints.figures.left', {
            count: Math.abs(remaining),
          })}
        />
        <Figure value={formatPercent(progressPct)} caption={t('sprints.figures.done')} />
        <Figure
          value={String(workingDaysLeft)}
          caption={t('sprints.figures.daysLeft', { count: workingDaysLeft })}
        />
      </Row>
      <Meter percent={progressPct ?? 0} label={t('sprints.progress')} />
      <Row wrap>
        <Button
          style={styles.action}
          icon="albums"
          title={t('tasks.board.open')}
          onPress={() => router.push(links.board(sprint.id))}
        />
        <Button
          look="ghost"
          style={styles.action}
          icon="stats-chart"
          title={t('sprints.detailsShort')}
          onPress={() => openItem('sprint', sprint.id)}
        />
        <Button
          look="ghost"
          style={styles.action}
          icon="people"
          title={t('sprints.team')}
          onPress={() => router.push(links.teamWork(sprint.projectId))}
        />
      </Row>
      {isLead && (
        <Row wrap>
          <Button
            look="ghost"
            style={styles.action}
            icon="create"
            title={t('sprints.edit')}
            onPress={() => router.push(links.sprintEditor(sprint.id))}
          />
          <NextStageButton view={view} style={styles.action} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.xs } });
