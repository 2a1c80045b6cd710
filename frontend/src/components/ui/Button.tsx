import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tints, type TextColor } from '@/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

type Look = 'primary' | 'emphasis' | 'ghost' | 'quiet' | 'danger' | 'onHeader';

const inks: Record<Look, TextColor> = {
  primary: 'white',
  emphasis: 'white',
  ghost: 'violet',
  quiet: 'violet',
  danger: 'danger',
  onHeader: 'white',
};

function Fill({ look }: { look: Look }): ReactElement | null {
  if (look !== 'primary' && look !== 'emphasis') return null;
  return <Gradient name={look === 'primary' ? 'button' : 'emphasis'} style={styles.fill} />;
}

export interface ButtonProps extends Omit<TapProps, 'children'> {
  title: string;
  icon?: IconName;
  look?: Look;
  isBusy?: boolean;
}

export function Button({ title, icon, look = 'primary', isBusy, style, ...rest }: ButtonProps): ReactElement {
  const ink = inks[look];
  return (
    <Tap
      aria-busy={isBusy}
      {...rest}
      disabled={rest.disabled || isBusy}
      style={[styles.button, styles[look], style]}
    >
      <Fill look={look} />
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="label" color={ink} centered>
        {title}
      </Text>
    </Tap>
  );
}

export interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  look?: Look;
  color?: TextColor;
}

export function IconButton({ icon, look = 'quiet', color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Tap {...rest} style={[styles.square, look !== 'quiet' && styles[look], style]}>
      <Fill look={look} />
      <Icon name={icon} size={22} color={color ?? inks[look]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  square: { width: sizes.target, height: sizes.target, alignItems: 'center', borderRadius: radius.control },
  fill: { ...StyleSheet.absoluteFillObject, borderRadius: radius.control, zIndex: -1 },
  primary: { backgroundColor: colors.violetStrong },
  emphasis: { backgroundColor: colors.violetStrong },
  ghost: { borderWidth: 1, borderColor: colors.borderStrong },
  quiet: { paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: tints.danger.border, backgroundColor: tints.danger.fill },
  onHeader: { backgroundColor: colors.onHeader, borderRadius: radius.round },
});
