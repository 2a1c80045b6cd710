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

export function ThreadList(): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  const { now } = useClock();
  const read = usePagedRead('GET /threads', {});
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
                  name: nameOf(lastMessage.authorId),
                  body: lastMessage.body.slice(0, PREVIEW_LENGTH),
                })
              : t('threads.empty')
          }
          badges={[lastMessage && { text: formatAgo(lastMessage.sentAt, now), tone: 'muted' }]}
          onPress={() => router.push(links.room(id, 'thread'))}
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
