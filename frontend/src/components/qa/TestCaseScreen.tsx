import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemScreen } from '@/components/rooms/ItemScreen';
import { Button, Card, Column, ListRow, Loaded, Section, ShowMore, SideBySide, Text } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { usePagedRead } from '@/hooks/usePagedRead';
import { deleteTestCase, startRun, useTestCase } from '@/hooks/useTestCases';
import { formatInstant } from '@/lib/format';
import { openItem } from '@/lib/links';
import { runBadges } from './qaBadges';
import { TestCaseSheet } from './TestCaseSheet';

const RUNS_AT_A_TIME = 10;

function Runs({ testCaseId }: { testCaseId: string }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  const read = usePagedRead('GET /test-runs', { testCaseId, limit: RUNS_AT_A_TIME });
  return (
    <Section title={t('qa.runs')} icon="play-circle">
      {read.data?.items.length === 0 && <Text color="muted">{t('qa.noRuns')}</Text>}
      <Loaded read={read}>
        {({ items }) =>
          items.map((run) => (
            <ListRow
              key={run.id}
              title={nameOf(run.runnerId)}
              subtitle={formatInstant(run.createdAt)}
              badges={runBadges(run)}
              onPress={() => openItem('test_run', run.id)}
            />
          ))
        }
      </Loaded>
      <ShowMore read={read} />
    </Section>
  );
}

export function TestCaseScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isEditing, setEditing] = useState(false);
  return (
    <ItemScreen
      read={useTestCase(id)}
      room="qa"
      wide
      title={t('qa.testCase')}
      onEdit={() => setEditing(true)}
      deletion={{ title: t('qa.deleteCase'), effect: t('qa.deleteCaseEffect'), run: deleteTestCase }}
    >
      {(testCase) => (
        <>
          <SideBySide>
            <Column>
              <Card>
                {testCase.steps.map((text, index) => (
                  <Text key={index} variant="large" selectable>
                    {t('qa.numberedStep', { step: index + 1, text })}
                  </Text>
                ))}
              </Card>
              <Button
                look="emphasis"
                icon="play"
                title={t('qa.run')}
                onPress={() => openItem('test_run', startRun(testCase))}
              />
            </Column>
            <Runs testCaseId={id} />
          </SideBySide>
          {isEditing && (
            <TestCaseSheet
              projectId={testCase.projectId}
              testCase={testCase}
              onClose={() => setEditing(false)}
            />
          )}
        </>
      )}
    </ItemScreen>
  );
}
