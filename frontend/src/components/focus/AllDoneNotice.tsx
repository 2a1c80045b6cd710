import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui';
import { t } from '@/lib/i18n';
import { feel } from '@/services/haptics';
import { colors } from '@/theme';

const BURST_MS = 900;
const SPARK_COLORS = [colors.violet, colors.pink, colors.warning, colors.success, colors.info];
const SPARKS = Array.from({ length: 20 }, (_, index) => {
  const angle = (index / 20) * 2 * Math.PI;
  const reach = 70 + (index % 3) * 30;
  return {
    x: Math.cos(angle) * reach,
    y: Math.sin(angle) * reach * 0.7,
    color: SPARK_COLORS[index % SPARK_COLORS.length],
  };
});

function SparkBurst({ setBursting }: { setBursting(isBursting: boolean): void }): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const burst = Animated.timing(progress, {
      toValue: 1,
      duration: BURST_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    burst.start(() => setBursting(false));
    return () => burst.stop();
  }, [progress, setBursting]);

  const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden testID="spark-burst" style={styles.burst}>
      {SPARKS.map(({ x, y, color }, index) => {
        const transform = [
          { translateX: Animated.multiply(progress, x) },
          { translateY: Animated.multiply(progress, y) },
        ];
        return (
          <Animated.View key={index} style={[styles.spark, { backgroundColor: color, opacity, transform }]} />
        );
      })}
    </View>
  );
}

/** Sparks fly when the last item is ticked, not when the screen opens on a finished list. */
export function AllDoneNotice({ isShown }: { isShown: boolean }): ReactElement | null {
  const wasShown = useRef(isShown);
  const [isBursting, setBursting] = useState(false);

  useEffect(() => {
    if (isShown && !wasShown.current) {
      feel('success');
      void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setBursting(!isReduced));
    }
    wasShown.current = isShown;
  }, [isShown]);

  if (!isShown) return null;
  return (
    <View role="status">
      <Notice tone="success" icon="sparkles" text={t('focus.allDone')} />
      {isBursting && <SparkBurst setBursting={setBursting} />}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spark: { position: 'absolute', width: 8, height: 8, borderRadius: 4 },
});
