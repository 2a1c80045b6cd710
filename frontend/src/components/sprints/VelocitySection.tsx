import type { Velocity } from '@cockpit/core/schemas/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Meter, Row, Section, Text } from '@/components/ui';

export function VelocitySection({ velocity }: { velocity: Velocity[] }): ReactElement {
  const { t } = useTranslation();
  const most = Math.max(...velocity.map(({ donePoints }) => donePoints));
  return (
    <Section title={t('sprints.planning.velocity')} icon="speedometer">
      <Card>
        {velocity.map(({ sprintId, name, donePoints, workingDayCount }) => (
          <Column key={sprintId} gap="xs">
            <Row spread wrap>
              <Text variant="label">{name}</Text>
              <Text variant="meta">{`${t('common.points', { count: donePoints })} · ${t('sprints.workingDays', { count: workingDayCount })}`}</Text>
            </Row>
            <Meter percent={(100 * donePoints) / most} label={name} tone="pink" />
          </Column>
        ))}
        <Text variant="meta">
          {t(velocity.length > 0 ? 'sprints.planning.velocityHint' : 'sprints.planning.noVelocity')}
        </Text>
      </Card>
    </Section>
  );
}
