import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n';
import { radius, sizes, space, tints, type Tone } from '@/theme';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  badges?: (BadgeProps | false | null | undefined)[];
  onPress?(): void;
  /** Controls of its own, beside the part that opens. */
  actions?: ReactNode;
  isUnsent?: boolean;
  /** With no card around it, for a row inside a card or a sheet. */
  bare?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    tone = 'violet',
    leading,
    badges = [],
    onPress,
    actions,
    isUnsent,
    bare,
  } = props;
  const shown = [
    ...badges,
    isUnsent && ({ text: t('common.pending'), tone: 'muted', icon: 'time-outline' } as const),
  ].filter((badge): badge is BadgeProps => Boolean(badge));
  const body = (
    <>
      {leading}
      {icon && (
        <View style={[styles.glyph, { backgroundColor: tints[tone].fill, borderColor: tints[tone].border }]}>
          <Icon name={icon} color={tone} />
        </View>
      )}
      <Column gap="xs" fill>
        <Text variant={bare ? 'label' : 'row'} color={isUnsent ? 'muted' : 'white'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {shown.length > 0 && (
          <Row wrap gap="xs">
            {shown.map((badge) => (
              <Badge key={badge.text} {...badge} />
            ))}
          </Row>
        )}
      </Column>
      {onPress && !actions && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  const bodyStyle = [styles.body, !bare && styles.padded];
  const content = (
    <Row gap="xs" style={Boolean(actions) && !bare && styles.withActions}>
      {onPress ? (
        <Tap onPress={onPress} style={bodyStyle}>
          {body}
        </Tap>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {actions}
    </Row>
  );
  return bare ? content : <Card style={styles.card}>{content}</Card>;
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    borderRadius: radius.card,
  },
  padded: { padding: space.md },
  withActions: { paddingRight: space.sm },
  glyph: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
