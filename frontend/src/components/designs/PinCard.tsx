import { canDeleteWriting } from '@cockpit/core/rules/authorship';
import type { DesignComment } from '@cockpit/core/schemas/designs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { Badge, Button, Card, Column, IconButton, Row, Text } from '@/components/ui';
import { deletePin, setPinResolved } from '@/hooks/useDesigns';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { confirmDelete } from '@/lib/confirmations';
import { formatAgo } from '@/lib/format';
import { useClock } from '@/store/clock';
import { PinMark } from './PinMark';

export function PinCard({ pin, number }: { pin: DesignComment; number: number }): ReactElement {
  const { t } = useTranslation();
  const { user, role } = useMe();
  const isUnsent = useIsUnsent(pin.id);
  async function confirmAndDelete(): Promise<void> {
    if (await confirmDelete(t('designs.deletePinQuestion'), t('designs.deletePinEffect'))) deletePin(pin);
  }
  return (
    <Card tone={pin.resolved ? 'muted' : 'violet'}>
      <Row gap="md">
        <PinMark number={number} resolved={pin.resolved} />
        <Column gap="none" fill>
          <Text variant="label">{useMembers().nameOf(pin.authorId)}</Text>
          <Text variant="meta">{formatAgo(pin.createdAt, useClock().now)}</Text>
        </Column>
        {canDeleteWriting(pin, { userId: user.id, role }) && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('designs.deletePin', { number })}
            onPress={confirmAndDelete}
          />
        )}
      </Row>
      <Text variant="large" selectable>
        {pin.body}
      </Text>
      <Row wrap>
        <Button
          look="ghost"
          title={t(pin.resolved ? 'designs.reopen' : 'designs.resolve')}
          onPress={() => setPinResolved(pin, !pin.resolved)}
        />
        {pin.resolved && <Badge text={t('designs.resolved')} tone="success" icon="checkmark" />}
        {isUnsent && <UnsentBadge />}
      </Row>
    </Card>
  );
}
