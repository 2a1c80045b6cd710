import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '@/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): unknown;
  /** Leave it out when the text inside says it all. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: it has a role, a 44 point target and a pressed look. Never nest two. */
export function Tap({ label, role = 'button', style, disabled, onPress, ...rest }: TapProps): ReactElement {
  // On the web only a button answers to the space bar by itself.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...(role === 'button' ? null : { onKeyDown: pressOnSpace })}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
