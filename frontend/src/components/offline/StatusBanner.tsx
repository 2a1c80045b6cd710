import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWorkspace } from '@/hooks/useWorkspace';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { uploadLaneOf } from '@/lib/uploads';
import { space, tints, type Tone } from '@/theme';

interface StripProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
  opensOutbox?: boolean;
}

function Strip({ tone, icon, title, detail, opensOutbox }: StripProps): ReactElement {
  const style = [styles.strip, { backgroundColor: tints[tone].fill, borderColor: tints[tone].border }];
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <View style={styles.words}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        <Text variant="meta" color="body">
          {detail}
        </Text>
      </View>
      {opensOutbox && <Icon name="chevron-forward" size={16} color={tone} />}
    </>
  );
  return opensOutbox ? (
    <Tap onPress={() => router.navigate(links.outbox)} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Says when what is on screen is not what the server has, or can't be kept. */
export function StatusBanner(): ReactElement {
  const workspace = useWorkspace();
  const { queue, persistence, demo } = workspace;
  const isOffline = useIsOffline();
  const trouble = useStore(persistence.trouble);
  const refused = useStore(queue.store, ({ edits }) => edits.filter(({ refusal }) => refusal).length);
  // Online, an edit is gone in a moment, and showing it would make the screen jump.
  const waitingEdits = useStore(queue.store, ({ edits, isDelayed }) =>
    isOffline || isDelayed ? edits.filter(({ refusal }) => !refusal).length : 0,
  );
  const waitingUploads = useStore(uploadLaneOf(workspace).store, ({ uploads }) =>
    isOffline ? uploads.length : 0,
  );
  const waiting = waitingEdits + waitingUploads;

  return (
    <View aria-live="polite">
      {demo && (
        <Strip
          tone="info"
          icon="flask"
          title={t('offline.banner.demo')}
          detail={t('offline.banner.demoDetail')}
        />
      )}
      {(isOffline || waiting > 0) && (
        <Strip
          tone="warning"
          icon={isOffline ? 'cloud-offline' : 'cloud-upload'}
          title={t(isOffline ? 'offline.banner.offline' : 'offline.banner.delayed')}
          detail={
            waiting > 0 ? t('offline.banner.waiting', { count: waiting }) : t('offline.banner.lastData')
          }
          opensOutbox
        />
      )}
      {refused > 0 && (
        <Strip
          tone="danger"
          icon="alert-circle"
          title={t('offline.banner.refused', { count: refused })}
          detail={t('offline.review')}
          opensOutbox
        />
      )}
      {trouble && (
        <Strip
          tone="danger"
          icon="server"
          title={t(`offline.storage.${trouble}`)}
          detail={t(`offline.storage.${trouble}Detail`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, flexShrink: 1 },
});
