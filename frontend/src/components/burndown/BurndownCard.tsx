import { signedPoints } from '@cockpit/core/rules/changeRequests';
import { sumPoints } from '@cockpit/core/rules/tasks';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Ring } from '@/components/charts/Ring';
import { Button, Card, Column, Divider, IconButton, Row, Text } from '@/components/ui';
import { formatDayRange } from '@/lib/format';
import { links } from '@/lib/links';
import { BurndownChart } from './BurndownChart';
import { NextStep } from './NextStep';
import { PaceFigures } from './PaceFigures';
import { verdictOn } from './verdict';
import { WorkingsSheet } from './WorkingsSheet';

export const BurndownCard = memo(function BurndownCard({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const [isExplaining, setExplaining] = useState(false);
  const { sprint, burndown } = view;
  const { total, remaining } = burndown;
  const verdict = verdictOn(view);
  const isOpen = sprint.state !== 'closed';
  const plan = {
    committed: sprint.committedPoints,
    scope: signedPoints(total - sprint.committedPoints),
    inTasks: sumPoints(view.tasks),
  };

  return (
    <Card>
      <Row gap="md">
        <Ring
          percent={burndown.progressPct}
          label={t('burndown.progress')}
          tone={remaining <= 0 ? 'success' : 'violet'}
        />
        <Column fill gap="none">
          <Text variant="title" level={2} maxFontSizeMultiplier={1.2}>
            {t('burndown.title')}
          </Text>
          <Text>
            {remaining < 0 && total > 0 ? verdict.headline : t('burndown.remainingOf', { remaining, total })}
          </Text>
          <Text variant="meta">{formatDayRange(sprint.startDate, sprint.endDate)}</Text>
        </Column>
        {isOpen && (
          <IconButton
            look="ghost"
            icon="albums"
            label={t('burndown.board')}
            onPress={() => router.push(links.board(sprint.id))}
          />
        )}
      </Row>
      <BurndownChart key={sprint.id} view={view} verdict={verdict} />
      <Divider />
      {isOpen && remaining > 0 && <PaceFigures pace={verdict.pace} endDate={sprint.endDate} />}
      <NextStep view={view} verdict={verdict} />
      <Column gap="none">
        {isOpen && plan.inTasks !== total && (
          <Text variant="meta" centered>
            {t(total === plan.committed ? 'burndown.committedAndTasks' : 'burndown.withScope', plan)}
          </Text>
        )}
        <Button
          look="quiet"
          icon="calculator-outline"
          title={t('burndown.workings.open')}
          onPress={() => setExplaining(true)}
        />
      </Column>
      {isExplaining && <WorkingsSheet view={view} verdict={verdict} onClose={() => setExplaining(false)} />}
    </Card>
  );
});
