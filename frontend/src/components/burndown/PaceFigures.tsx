import type { Day } from '@cockpit/core/rules/dates';
import type { Pace } from '@cockpit/core/rules/pace';
import type { ReactElement } from 'react';
import { Column, Row, Text } from '@/components/ui';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { TextColor } from '@/theme';
import { formatTenths } from './verdict';

function PaceFigure({
  value,
  label,
  color,
}: {
  value: string;
  label: string;
  color?: TextColor;
}): ReactElement {
  return (
    <Column fill gap="none" accessible>
      <Text variant="title" color={color} centered>
        {value}
      </Text>
      <Text variant="meta" centered>
        {label}
      </Text>
    </Column>
  );
}

export function PaceFigures({ pace, endDate }: { pace: Pace; endDate: Day }): ReactElement {
  const { workingDaysLeft, neededPace, forecast } = pace;
  const finish = forecast?.finishDay
    ? formatDay(forecast.finishDay)
    : t(forecast ? 'burndown.pace.farOff' : 'burndown.pace.tooSoon');
  const isInTime = forecast?.finishDay && forecast.finishDay <= endDate;
  return (
    <Row top gap="xs">
      <PaceFigure value={String(workingDaysLeft)} label={t('burndown.pace.daysLeft')} />
      <PaceFigure
        value={neededPace === null ? t('burndown.noPercent') : formatTenths(neededPace)}
        label={t('burndown.pace.needed')}
      />
      <PaceFigure
        value={finish}
        label={t('burndown.pace.forecast')}
        color={!forecast ? 'muted' : isInTime ? 'success' : 'warning'}
      />
    </Row>
  );
}
