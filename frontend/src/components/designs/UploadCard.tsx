import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Card, Meter, Row, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { confirmDiscard } from '@/lib/confirmations';
import type { Upload, UploadLane } from '@/lib/uploads/lane';

export function UploadCard({ lane, upload }: { lane: UploadLane; upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const { design, refusal } = upload;
  const percent = useStore(lane.store, ({ sending }) => (sending?.id === design.id ? sending.percent : null));
  const waiting = t(useIsOffline() ? 'designs.upload.offline' : 'common.pending');
  const progress = t('designs.upload.progress', { percent });
  const lostLink = refusal?.field === 'specDocId' || refusal?.field === 'releaseId' ? refusal.field : null;
  const retry = (): Promise<void> =>
    lane.add({ ...upload, design: lostLink ? { ...design, [lostLink]: null } : design });

  return (
    <Card tone={refusal ? 'danger' : 'info'}>
      <Text variant="row" numberOfLines={2}>
        {design.title}
      </Text>
      <Text role={refusal ? 'alert' : undefined}>
        {refusal?.message ?? (percent === null ? waiting : progress)}
      </Text>
      {percent !== null && <Meter tone="info" percent={percent} label={progress} />}
      <Row wrap>
        {refusal && refusal.field !== 'file' && (
          <Button
            look="ghost"
            title={t(lostLink ? `designs.upload.without.${lostLink}` : 'common.retry')}
            onPress={retry}
          />
        )}
        <Button
          look="ghost"
          title={t('common.discard')}
          onPress={async () => (refusal || (await confirmDiscard())) && lane.discard(design.id)}
        />
      </Row>
    </Card>
  );
}
