import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo, type ReactElement } from 'react';
import { colors } from '@/theme';
import { ICON_FONT } from '@/theme/fonts.web';
import type { IconProps } from './Icon';

/** A bare glyph, where the library would draw each icon twice, through three components. */
export const Icon = memo(function Icon({ name, size = 20, color = 'violet' }: IconProps): ReactElement {
  const font = `${size}px/1 ${ICON_FONT}`;
  return (
    <span
      aria-hidden
      style={{
        font,
        width: size,
        height: size,
        color: colors[color],
        display: 'inline-block',
        flex: 'none',
        position: 'relative',
        userSelect: 'none',
      }}
    >
      {String.fromCharCode(glyphs[name])}
    </span>
  );
});
