import type { ThreadMessage } from '@cockpit/core/schemas/threads';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState, List, Loaded, Screen } from '@/components/ui';
import { Panes } from '@/components/ui/Layout';
import { useIsWide } from '@/hooks/useIsWide';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { useMessages } from '@/hooks/useThreads';
import { links } from '@/lib/links';
import { sizes, space } from '@/theme';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { ThreadList } from './ThreadList';

const STAY_AT_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

export function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useLocalSearchParams<{ id: string }>();
  const project = useProject(projectId);
  const read = useMessages(projectId);
  const { nameOf } = useMembers();
  const isWide = useIsWide();
  const list = useRef<FlashListRef<ThreadMessage>>(null);
  const showNewest = (): void => void list.current?.scrollToEnd({ animated: false });

  return (
    <Screen
      fixed
      wide
      title={t('threads.title')}
      subtitle={project?.name}
      parent={`${links.activity}?show=threads`}
      footer={
        read.status !== 'failed' && (
          <Column gap="sm" style={isWide && styles.underMessages}>
            <MessageComposer projectId={projectId} onSend={showNewest} />
          </Column>
        )
      }
    >
      <Panes>
        {isWide && (
          <Column style={styles.threads}>
            <ThreadList openId={projectId} />
          </Column>
        )}
        <Column fill>
          <Loaded read={read}>
            {({ items }) =>
              items.length === 0 ? (
                <EmptyState icon="chatbubbles" title={t('threads.empty')} text={t('threads.emptyText')} />
              ) : (
                <List
                  ref={list}
                  items={[...items].reverse()}
                  maintainVisibleContentPosition={STAY_AT_NEWEST}
                  header={
                    read.loadMore && (
                      <Button
                        look="ghost"
                        title={t('threads.earlier')}
                        isBusy={read.isLoadingMore}
                        onPress={read.loadMore}
                      />
                    )
                  }
                  renderRow={(message) => (
                    <MessageBubble message={message} authorName={nameOf(message.authorId)} />
                  )}
                />
              )
            }
          </Loaded>
        </Column>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  threads: { width: sizes.aside },
  underMessages: { marginLeft: sizes.aside + space.lg },
});
