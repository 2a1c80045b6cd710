import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Ring } from '@/components/charts/Ring';
import { Card, Column, Row, Text } from '@/components/ui';
import { formatDayRange, formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { BurndownChart } from './BurndownChart';
import { Outlook } from './Outlook';
import { verdictOn } from './verdict';

export const BurndownCard = memo(function BurndownCard({ view }: { view: SprintView }): ReactElement {
  const { sprint, burndown } = view;
  const { total, remaining } = burndown;
  const verdict = verdictOn(view);
  // The ring and the chart move in the frame of a tick, and the words under them in the next.
  const explained = useDeferredValue(view);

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
            {remaining < 0 && total > 0
              ? verdict.headline
              : t('burndown.remainingOf', { remaining: formatNumber(remaining), total: formatNumber(total) })}
          </Text>
          <Text variant="meta">{formatDayRange(sprint.startDate, sprint.endDate)}</Text>
        </Column>
      </Row>
      <BurndownChart key={sprint.id} view={view} verdict={verdict} />
      <Outlook view={explained} />
    </Card>
  );
});
