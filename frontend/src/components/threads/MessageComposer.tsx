import { limits } from '@cockpit/core/rules/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer, IconButton, ListRow } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { postMessage, type MessageLink } from '@/hooks/useThreads';
import { LinkSheet } from './LinkSheet';

export function MessageComposer({ projectId, onSend }: { projectId: string; onSend(): void }): ReactElement {
  const { t } = useTranslation();
  const [link, setLink] = useState<MessageLink | null>(null);
  const [isPicking, setPicking] = useState(false);
  const [hasText, setHasText] = useState(false);
  useLeaveGuard(hasText);

  async function send(body: string): Promise<void> {
    const posted = postMessage(projectId, body, link);
    setLink(null);
    onSend();
    try {
      await posted;
    } catch (error) {
      // The composer gives the text back, and its link goes with it.
      setLink((current) => current ?? link);
      throw error;
    }
  }

  return (
    <>
      {link && (
        <ListRow
          title={link.title}
          subtitle={t(`threads.kinds.${link.type}`)}
          actions={<IconButton icon="close" label={t('threads.unlink')} onPress={() => setLink(null)} />}
        />
      )}
      <Composer
        multiline
        label={t('threads.write')}
        submitLabel={t('common.send')}
        icon="send"
        maxLength={limits.message}
        leading={
          <IconButton icon="link" look="ghost" label={t('threads.link')} onPress={() => setPicking(true)} />
        }
        onType={(text) => setHasText(text.trim() !== '')}
        onSubmit={send}
      />
      {isPicking && (
        <LinkSheet
          projectId={projectId}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setLink(picked);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
