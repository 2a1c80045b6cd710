import { useLayoutEffect, useRef, type KeyboardEvent, type ReactElement, type SyntheticEvent } from 'react';
import { View } from 'react-native';
import type { TapProps } from './Tap';
import { tapStyles as styles } from './tapStyles';

const marked = { tap: '' };

/** `Pressable` would render again at each hover, focus and press. The page's CSS gives `data-tap` its pressed look. */
export function Tap({
  ref,
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TapProps): ReactElement {
  const ownRef = useRef<View>(null);
  const view = ref ?? ownRef;
  // As a prop it would bring `disabled` along, and the browser would drop the keyboard's place.
  useLayoutEffect(() => {
    const element = view.current;
    if (!disabled || !(element instanceof HTMLElement)) return;
    element.setAttribute('aria-disabled', 'true');
    return () => element.removeAttribute('aria-disabled');
  }, [disabled, view]);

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
      ref={view}
      role={role}
      aria-label={label}
      tabIndex={disabled ? -1 : 0}
      {...{ onClick, onKeyDown, dataSet: marked }}
      {...rest}
      style={[styles.target, style, disabled && styles.disabled]}
    />
  );
}
