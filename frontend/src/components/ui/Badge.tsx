import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tints, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ text, tone = 'violet', icon }: BadgeProps): ReactElement {
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: tints[tone].fill, borderColor: tints[tone].border }]}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="tag" color={tone} numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
