import type { ReactElement, RefObject } from 'react';
import { Pressable, type View, type ViewProps } from 'react-native';
import { tapStyles as styles } from './tapStyles';

export interface TapProps extends ViewProps {
  ref?: RefObject<View | null>;
  onPress(): unknown;
  /** Leave it out when the text inside says it all. */
  label?: string;
  disabled?: boolean;
}

/** Anything that can be tapped: it has a role, a 44 point target and a pressed look. Never nest two. */
export function Tap({ label, role = 'button', style, disabled, onPress, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}
