import type { KeyboardEvent, ReactElement, SyntheticEvent } from 'react';
import { View } from 'react-native';
import type { TapProps } from './Tap';
import { tapStyles as styles } from './tapStyles';

const marked = { tap: '' };

/** `Pressable` would render again at each hover, focus and press. The page's CSS gives `data-tap` its pressed look. */
export function Tap({ label, role = 'button', style, disabled, onPress, ...rest }: TapProps): ReactElement {
  const onClick = (event: SyntheticEvent): void => {
    event.stopPropagation();
    if (!disabled) onPress();
  };
  // Only a button answers to these keys by itself.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (role === 'button' || (event.key !== 'Enter' && event.key !== ' ')) return;
    event.preventDefault();
    if (!event.repeat) onClick(event);
  };
  return (
    <View
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      {...{ onClick, onKeyDown, dataSet: marked }}
      {...rest}
      style={[styles.target, style, disabled && styles.disabled]}
    />
  );
}
