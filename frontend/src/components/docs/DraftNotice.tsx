import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useDocDraft } from '@/hooks/useDocDraft';

export function DraftNotice({ draftKey, editor }: { draftKey: string; editor: Href }): ReactElement | null {
  const { t } = useTranslation();
  if (!useDocDraft(draftKey)) return null;
  return (
    <Notice icon="create" text={t('docs.draftWaiting')}>
      <Button look="ghost" title={t('docs.continueDraft')} onPress={() => router.push(editor)} />
    </Notice>
  );
}
