import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, PagedList } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { usePagedRead } from '@/hooks/usePagedRead';
import { formatAgo } from '@/lib/format';
import { links } from '@/lib/links';
import { useClock } from '@/store/clock';

const PREVIEW_LENGTH = 120;

/** Beside an open thread, it marks that one and swaps it for the one that is chosen. */
export function ThreadList({ openId }: { openId?: string }): ReactElement {
  const { t } = useTranslation();
  const { shortNameOf } = useMembers();
  const { now } = useClock();
  const read = usePagedRead('GET /threads', {});
  const open = (id: string): void => router[openId ? 'replace' : 'push'](links.room(id, 'thread'));
  return (
    <PagedList
      read={read}
      renderRow={({ id, name, lastMessage }) => (
        <ListRow
          icon="chatbubbles"
          title={name}
          subtitle={
            lastMessage
              ? t('threads.lastMessage', {
                  name: shortNameOf(lastMessage.authorId),
                  body: lastMessage.body.slice(0, PREVIEW_LENGTH),
                })
              : t('threads.empty')
          }
          tone={id === openId ? 'pink' : 'violet'}
          badges={[
            id === openId && { text: t('threads.open'), tone: 'pink' },
            lastMessage && { text: formatAgo(lastMessage.sentAt, now), tone: 'muted' },
          ]}
          onPress={id === openId ? undefined : () => open(id)}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles"
          title={t('threads.noProjects')}
          text={t('threads.noProjectsText')}
          action={{ title: t('threads.seeProjects'), onPress: () => router.navigate(links.projects) }}
        />
      }
    />
  );
}
