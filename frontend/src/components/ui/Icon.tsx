import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colors, type TextColor } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'violet' }: IconProps): ReactElement {
  const box = { width: size, height: size, lineHeight: size };
  return <Ionicons name={name} size={size} color={colors[color]} style={box} aria-hidden />;
});
