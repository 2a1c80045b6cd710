import { docKinds } from '@cockpit/core/rules/docs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { useDocDraft } from '@/hooks/useDocDraft';
import { addDoc } from '@/hooks/useDocs';
import { itemLink, links } from '@/lib/links';
import { DocEditor } from './DocEditor';

const BLANK = { title: '', body: '', decisionStatus: null, decidedAt: null, releaseId: null, revision: 0 };

export function NewDocScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId, kind } = useLocalSearchParams<{ projectId: string; kind?: string }>();
  const draft = useDocDraft(projectId);
  const frame = { title: t('docs.newDoc'), parent: links.room(projectId, 'docs') };
  if (draft === undefined) return <Screen {...frame} />;
  return (
    <DocEditor
      {...frame}
      doc={{ ...BLANK, projectId, kind: docKinds.find((each) => each === kind) ?? 'spec' }}
      draftKey={projectId}
      draft={draft}
      save={async (values) => {
        const id = await addDoc(projectId, values);
        return () => router.replace(itemLink('doc', id));
      }}
    />
  );
}
