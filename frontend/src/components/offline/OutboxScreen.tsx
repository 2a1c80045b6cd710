import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, CardGrid, EmptyState, ListRow, Screen, Section, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWorkspace } from '@/hooks/useWorkspace';
import { sendableEdits, type Edit } from '@/lib/edits/edit';
import { links } from '@/lib/links';
import { uploadLaneOf } from '@/lib/uploads';
import { FixEditSheet } from './FixEditSheet';
import { RefusedEditCard } from './RefusedEditCard';
import { useEditAge } from './useEditAge';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { queue } = workspace;
  const uploads = useStore(uploadLaneOf(workspace).store, (lane) => lane.uploads);
  const { edits, isDelayed } = useStore(queue.store);
  const isOffline = useIsOffline();
  const ageOf = useEditAge();
  const [fixing, setFixing] = useState<Edit | null>(null);
  const refused = edits.filter(({ refusal }) => refusal);
  const waiting = edits.filter(({ refusal }) => !refusal);
  const sendable = new Set(sendableEdits(edits));

  return (
    <Screen
      wide
      title={t('offline.outbox.title')}
      subtitle={t('offline.outbox.subtitle')}
      parent={links.today}
    >
      {edits.length + uploads.length === 0 && (
        <EmptyState
          icon="cloud-done"
          title={t('offline.outbox.emptyTitle')}
          text={t('offline.outbox.empty')}
        />
      )}
      {refused.length > 0 && (
        <Section title={t('offline.outbox.refused')} icon="alert-circle">
          <CardGrid>
            {refused.map((edit) => (
              <RefusedEditCard key={edit.key} edit={edit} onFix={() => setFixing(edit)} />
            ))}
          </CardGrid>
        </Section>
      )}
      {waiting.length > 0 && (
        <Section
          title={t('offline.outbox.waiting')}
          icon="time"
          action={
            isDelayed &&
            !isOffline && <Button look="ghost" title={t('offline.outbox.sendNow')} onPress={queue.drain} />
          }
        >
          {isOffline && <Text>{t('offline.outbox.sendsWhenOnline')}</Text>}
          <CardGrid>
            {waiting.map((edit) => (
              <ListRow
                key={edit.key}
                icon="cloud-upload"
                tone="muted"
                title={edit.label}
                subtitle={ageOf(edit)}
                badges={[!sendable.has(edit) && { text: t('offline.outbox.held'), tone: 'warning' }]}
              />
            ))}
          </CardGrid>
        </Section>
      )}
      {uploads.length > 0 && (
        <Section title={t('offline.outbox.uploads')} icon="image">
          <CardGrid>
            {uploads.map(({ design, refusal }) => (
              <ListRow
                key={design.id}
                icon="image"
                tone={refusal ? 'danger' : 'muted'}
                title={design.title}
                subtitle={refusal?.message ?? t('common.pending')}
                onPress={() => router.push(links.room(design.projectId, 'designs'))}
              />
            ))}
          </CardGrid>
        </Section>
      )}
      {fixing && <FixEditSheet edit={fixing} onClose={() => setFixing(null)} />}
    </Screen>
  );
}
