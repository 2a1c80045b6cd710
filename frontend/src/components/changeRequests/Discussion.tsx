import { canDeleteWriting } from '@cockpit/core/rules/authorship';
import { isDecided } from '@cockpit/core/rules/changeRequests';
import { limits } from '@cockpit/core/rules/limits';
import type { ChangeRequest, ChangeRequestComment } from '@cockpit/core/schemas/changeRequests';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Composer, IconButton, Loaded, Row, Section, ShowMore, Text } from '@/components/ui';
import { commentOnRequest, deleteRequestComment, useRequestComments } from '@/hooks/useChangeRequests';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { confirmDelete } from '@/lib/confirmations';
import { formatAgo } from '@/lib/format';
import { useClock } from '@/store/clock';

function CommentRow({ comment }: { comment: ChangeRequestComment }): ReactElement {
  const { t } = useTranslation();
  const { user, role } = useMe();
  const name = useMembers().nameOf(comment.authorId);
  const now = useClock((clock) => clock.now);
  const ago = useIsUnsent(comment.id) ? t('common.pending') : formatAgo(comment.createdAt, now);

  async function askToDelete(): Promise<void> {
    if (
      await confirmDelete(
        t('changeRequests.discussion.deleteTitle'),
        t('changeRequests.discussion.deleteEffect'),
      )
    ) {
      deleteRequestComment(comment);
    }
  }

  return (
    <Row top gap="md">
      <Avatar name={name} />
      <Column gap="none" fill>
        <Text variant="meta">{t('changeRequests.byline', { name, ago })}</Text>
        <Text variant="large" selectable>
          {comment.body}
        </Text>
      </Column>
      {canDeleteWriting(comment, { userId: user.id, role }) && (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('changeRequests.discussion.delete', { body: comment.body.slice(0, 40) })}
          onPress={askToDelete}
        />
      )}
    </Row>
  );
}

export function Discussion({ request }: { request: ChangeRequest }): ReactElement {
  const { t } = useTranslation();
  const read = useRequestComments(request.id);
  const isLocked = isDecided(request);
  const [hasText, setHasText] = useState(false);
  // A decision that lands in mid-sentence must not take the sentence away, even while it is being sent.
  const [hasTyped, setHasTyped] = useState(false);
  useLeaveGuard(hasText);

  function noteTyping(text: string): void {
    setHasText(text.trim() !== '');
    setHasTyped(true);
  }

  async function send(body: string): Promise<void> {
    await commentOnRequest(request, body);
    setHasTyped(false);
  }

  return (
    <Section title={t('changeRequests.discussion.title')} icon="chatbubbles">
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t(`changeRequests.discussion.${isLocked ? 'emptyLocked' : 'empty'}`)}</Text>
          ) : (
            items.map((comment) => <CommentRow key={comment.id} comment={comment} />)
          )
        }
      </Loaded>
      <ShowMore read={read} />
      {(!isLocked || hasText || hasTyped) && (
        <Composer
          multiline
          label={t('changeRequests.discussion.write')}
          submitLabel={t('common.send')}
          icon="send"
          maxLength={limits.comment}
          onType={noteTyping}
          onSubmit={send}
        />
      )}
    </Section>
  );
}
