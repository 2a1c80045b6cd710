import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { gradients } from '@/theme';

export interface GradientProps extends ViewProps {
  name: keyof typeof gradients;
}

export function Gradient({ name, ...rest }: GradientProps): ReactElement {
  const end = { x: name === 'screen' ? 0 : 1, y: 1 };
  return <LinearGradient colors={gradients[name]} start={{ x: 0, y: 0 }} end={end} {...rest} />;
}
