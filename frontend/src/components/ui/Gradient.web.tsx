import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { gradients } from '@/theme';
import type { GradientProps } from './Gradient';

/** Plain CSS, where the library would measure each view and render it twice. */
export function Gradient({ name, style, ...rest }: GradientProps): ReactElement {
  return <View {...rest} style={[backgrounds[name], style]} />;
}

const backgrounds = StyleSheet.create(
  Object.fromEntries(
    Object.entries(gradients).map(([name, stops]) => [
      name,
      {
        backgroundImage: `linear-gradient(${name === 'screen' ? 180 : 120}deg, ${stops.join(', ')})`,
      } as ViewStyle,
    ]),
  ),
);
