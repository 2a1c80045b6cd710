import { bugFromStep } from '@cockpit/core/rules/testRuns';
import type { TestRun } from '@cockpit/core/schemas/qa';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FooterActions } from '@/components/form';
import { ItemScreen } from '@/components/rooms/ItemScreen';
import { Button, Card, Column, ListRow, Meter, Row, SideBySide, Text } from '@/components/ui';
import { Figure } from '@/components/ui/Figure';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { deleteRun, markStep, useTestRun } from '@/hooks/useTestCases';
import { formatInstant } from '@/lib/format';
import { itemLink } from '@/lib/links';
import { space } from '@/theme';
import { NewBugSheet } from './BugSheet';
import { resultLooks, runBadges } from './qaBadges';

const LOOKS = [
  ['skip', 'ghost'],
  ['fail', 'danger'],
  ['pass', 'primary'],
] as const;

function MarkButtons({ run }: { run: TestRun }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      {LOOKS.map(([result, look]) => (
        <Button
          key={result}
          look={look}
          title={t(`qa.mark.${result}`)}
          style={styles.mark}
          onPress={() => markStep(run, result)}
        />
      ))}
    </Row>
  );
}

function CurrentStep({ run: { steps, results } }: { run: TestRun }): ReactElement {
  const { t } = useTranslation();
  const position = t('qa.stepOf', { step: results.length + 1, total: steps.length });
  return (
    <Card tone="warm" aria-live="polite">
      <Text variant="label" color="pink">
        {position}
      </Text>
      <Text variant="title">{steps[results.length]}</Text>
      <Meter label={position} percent={(100 * results.length) / steps.length} tone="pink" />
    </Card>
  );
}

function Summary({ run: { results, testCaseId } }: { run: TestRun }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="warm">
      <Row top wrap>
        {(['pass', 'fail', 'skip'] as const).map((result) => (
          <Figure
            key={result}
            value={String(results.filter((each) => each === result).length)}
            caption={t(`qa.tally.${result}`)}
          />
        ))}
      </Row>
      <Button
        look="ghost"
        icon="flask"
        title={t('qa.openCase')}
        onPress={() => router.dismissTo(itemLink('test_case', testCaseId))}
      />
    </Card>
  );
}

function MarkedSteps({ run }: { run: TestRun }): ReactElement {
  const { t } = useTranslation();
  const [failedStep, setFailedStep] = useState<number | null>(null);
  const rows = run.results.map((result, index) => (
    <Card key={index} style={styles.step}>
      <ListRow
        bare
        {...resultLooks[result]}
        title={t('qa.numberedStep', { step: index + 1, text: run.steps[index] })}
        subtitle={t(`qa.results.${result}`)}
      />
      {result === 'fail' && (
        <Button look="ghost" icon="bug" title={t('qa.logBug')} onPress={() => setFailedStep(index + 1)} />
      )}
    </Card>
  ));
  return (
    <Column>
      {/* While the run goes on, the step that was just marked stays next to the current one. */}
      {run.finishedAt ? rows : rows.reverse()}
      {failedStep !== null && (
        <NewBugSheet
          projectId={run.projectId}
          fromRun={{ ...bugFromStep(run, failedStep), sourceRunId: run.id }}
          onClose={() => setFailedStep(null)}
        />
      )}
    </Column>
  );
}

export function TestRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useMe();
  const { nameOf } = useMembers();
  const read = useTestRun(id);
  return (
    <ItemScreen
      read={read}
      room="qa"
      wide
      title={t('qa.testRun')}
      badges={runBadges}
      deletion={{ title: t('qa.deleteRun'), effect: t('qa.deleteRunEffect'), run: deleteRun }}
      footer={
        read.data?.runnerId === user.id &&
        !read.data.finishedAt && (
          <FooterActions under="first">
            <MarkButtons run={read.data} />
          </FooterActions>
        )
      }
    >
      {(run) => (
        <SideBySide gap="xl">
          <Column gap="xl">
            {run.finishedAt ? <Summary run={run} /> : <CurrentStep run={run} />}
            <Text variant="meta">
              {t('qa.runBy', { name: nameOf(run.runnerId), when: formatInstant(run.createdAt) })}
            </Text>
          </Column>
          <MarkedSteps run={run} />
        </SideBySide>
      )}
    </ItemScreen>
  );
}

const styles = StyleSheet.create({ mark: { flex: 1 }, step: { padding: space.md } });
