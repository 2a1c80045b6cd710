import { canDeleteWriting } from '@cockpit/core/rules/authorship';
import type { ThreadMessage } from '@cockpit/core/schemas/threads';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bubble, Icon, IconButton, Row, Tap, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { deleteMessage } from '@/hooks/useThreads';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { confirmDelete } from '@/lib/confirmations';
import { formatInstant } from '@/lib/format';
import { openItem } from '@/lib/links';
import { colors, radius, space } from '@/theme';

const LABEL_LENGTH = 40;

interface MessageBubbleProps {
  message: ThreadMessage;
  authorName: string;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  authorName,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { user, role } = useMe();
  const isUnsent = useIsUnsent(message.id);
  const isOwn = message.authorId === user.id;
  const { body, linkType, linkId, linkTitle } = message;
  const time = isUnsent ? t('common.pending') : formatInstant(message.sentAt);

  async function askToDelete(): Promise<void> {
    if (await confirmDelete(t('threads.deleteTitle'), t('threads.deleteEffect'))) deleteMessage(message);
  }

  return (
    <Row gap="none" style={isOwn && styles.own}>
      <Bubble isOwn={isOwn}>
        <Row wrap gap="none">
          <Text variant="tag" color="body" numberOfLines={1} style={styles.author}>
            {isOwn ? t('threads.you') : authorName}
          </Text>
          <Text variant="meta" color="body">
            {time}
          </Text>
        </Row>
        <Text variant="large" color={isUnsent ? 'muted' : 'white'} selectable>
          {body}
        </Text>
        {linkType && linkId && (
          <Tap role="link" onPress={() => openItem(linkType, linkId)} style={styles.link}>
            <Icon name="link" size={16} />
            <Text variant="label" color="violet" numberOfLines={2}>
              {t('threads.linked', { kind: t(`threads.kinds.${linkType}`), title: linkTitle })}
            </Text>
          </Tap>
        )}
      </Bubble>
      {canDeleteWriting(message, { userId: user.id, role }) && (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('threads.delete', { body: body.slice(0, LABEL_LENGTH) })}
          onPress={askToDelete}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  author: { marginRight: space.sm },
  own: { flexDirection: 'row-reverse' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
});
