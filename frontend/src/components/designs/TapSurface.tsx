import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Spot } from '@/hooks/useDesigns';
import { CENTRE, spotAt } from './spots';

export interface TapSurfaceProps {
  label: string;
  onTap(spot: Spot): void;
}

/** Covers its parent, and says where in it a tap fell. A screen reader's tap falls in the centre. */
export function TapSurface({ label, onTap }: TapSurfaceProps): ReactElement {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const tap = Gesture.Tap()
    .withTestId('mockup')
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }, isTap) => isTap && onTap(spotAt(x, y, size)));
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onTap(CENTRE)}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
