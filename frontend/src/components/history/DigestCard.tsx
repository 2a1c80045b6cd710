import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FewAtATime } from '@/components/ui/FewAtATime';
import { Button, Card, Row, Text } from '@/components/ui';
import { dismissDigest, useDigest } from '@/hooks/useHistory';
import { EntryRow } from './EntryRow';

export const DigestCard = memo(function DigestCard(): ReactElement | null {
  const { t } = useTranslation();
  const digest = useDigest().data;
  if (!digest?.items.length) return null;
  return (
    <Card tone="warm">
      <Row spread>
        <Text variant="title" level={2}>
          {t('digest.title')}
        </Text>
        <Button
          look="quiet"
          icon="checkmark"
          title={t('digest.dismiss')}
          onPress={() => dismissDigest(digest)}
        />
      </Row>
      <FewAtATime items={digest.items} atFirst={3}>
        {(entry) => <EntryRow entry={entry} />}
      </FewAtATime>
      {digest.hasMore && <Text variant="meta">{t('digest.older')}</Text>}
    </Card>
  );
});
