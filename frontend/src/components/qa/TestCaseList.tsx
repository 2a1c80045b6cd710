import type { TestCase } from '@cockpit/core/schemas/qa';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, PagedList } from '@/components/ui';
import { usePagedRead } from '@/hooks/usePagedRead';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { openItem } from '@/lib/links';

function TestCaseRow({ testCase }: { testCase: TestCase }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="flask"
      title={testCase.title}
      subtitle={t('qa.stepCount', { count: testCase.steps.length })}
      isUnsent={useIsUnsent(testCase.id)}
      onPress={() => openItem('test_case', testCase.id)}
    />
  );
}

export function TestCaseList({ projectId, onAdd }: { projectId: string; onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      read={usePagedRead('GET /test-cases', { projectId })}
      perRow={1}
      renderRow={(testCase) => <TestCaseRow testCase={testCase} />}
      empty={
        <EmptyState
          icon="flask"
          title={t('qa.noCases')}
          text={t('qa.noCasesHint')}
          action={{ title: t('qa.writeCase'), onPress: onAdd }}
        />
      }
    />
  );
}
