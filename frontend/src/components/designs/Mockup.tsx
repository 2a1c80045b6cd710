import { ticketMockup } from '@cockpit/core/stand-in/sample/ticketMockup';
import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Workspace } from '@/lib/workspace';
import { colors, space } from '@/theme';

function sourceOf({ api, demo }: Workspace, imageUrl: string): ImageSource {
  if (demo) {
    return {
      uri: `data:${ticketMockup.contentType};base64,${btoa(String.fromCharCode(...ticketMockup.bytes))}`,
    };
  }
  return { uri: api.serverUrl + imageUrl, headers: Platform.OS === 'web' ? undefined : api.authHeaders };
}

interface MockupProps extends Pick<ImageProps, 'accessibilityLabel' | 'contentFit'> {
  imageUrl: string;
}

function Picture({ imageUrl, ...image }: MockupProps): ReactElement {
  const { t } = useTranslation();
  const source = sourceOf(useWorkspace(), imageUrl);
  const [hasFailed, setFailed] = useState(false);
  return hasFailed ? (
    <View style={[styles.fill, styles.missing]}>
      <Icon name="image-outline" size={32} color="muted" />
      <Text variant="meta" centered>
        {t('designs.imageFailed')}
      </Text>
    </View>
  ) : (
    <Image
      {...image}
      source={source}
      contentPosition="top"
      style={styles.fill}
      onError={() => setFailed(true)}
    />
  );
}

/** A design's image, filling its parent. One that failed to load is tried again when the network returns. */
export function Mockup(props: MockupProps): ReactElement {
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState({ isOffline, count: 0 });
  if (attempt.isOffline !== isOffline) setAttempt({ isOffline, count: attempt.count + Number(!isOffline) });
  return <Picture key={`${props.imageUrl} ${attempt.count}`} {...props} />;
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.track },
  missing: { alignItems: 'center', justifyContent: 'center', padding: space.md, gap: space.sm },
});
