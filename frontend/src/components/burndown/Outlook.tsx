import { signedPoints } from '@cockpit/core/rules/changeRequests';
import { sumPoints } from '@cockpit/core/rules/tasks';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Divider, Row, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { NextStep } from './NextStep';
import { PaceFigures } from './PaceFigures';
import { verdictOn } from './verdict';
import { WorkingsSheet } from './WorkingsSheet';

/** What stands under the chart: the pace, what it asks of the team, and the ways on. */
export const Outlook = memo(function Outlook({ view }: { view: SprintView }): ReactElement {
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
    <>
      <Divider />
      {isOpen && remaining > 0 && <PaceFigures pace={verdict.pace} endDate={sprint.endDate} />}
      <NextStep view={view} verdict={verdict} />
      {isOpen && plan.inTasks !== total && (
        <Text variant="meta" centered>
          {t(total === plan.committed ? 'burndown.committedAndTasks' : 'burndown.withScope', plan)}
        </Text>
      )}
      <Row wrap gap="none" style={styles.ways}>
        <Button
          look="quiet"
          icon="calculator-outline"
          title={t('burndown.workings.open')}
          onPress={() => setExplaining(true)}
        />
        {isOpen && (
          <Button
            look="quiet"
            icon="albums-outline"
            title={t('burndown.board')}
            onPress={() => router.push(links.board(sprint.id))}
          />
        )}
      </Row>
      {isExplaining && <WorkingsSheet view={view} verdict={verdict} onClose={() => setExplaining(false)} />}
    </>
  );
});

const styles = StyleSheet.create({ ways: { justifyContent: 'space-around' } });
