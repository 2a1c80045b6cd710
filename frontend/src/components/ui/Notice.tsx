import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const icons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof icons;
  icon?: IconName;
  /** Buttons, below the text. */
  children?: ReactNode;
}

/** A message in the flow of a screen. A `danger` one is read out when it appears. */
export function Notice({ text, tone = 'info', icon, children }: NoticeProps): ReactElement {
  return (
    <Card tone={tone} style={styles.notice}>
      <Row top>
        <Icon name={icon ?? icons[tone]} color={tone} />
        <Text role={tone === 'danger' ? 'alert' : undefined}>{text}</Text>
      </Row>
      {children && <Row wrap>{children}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm, borderRadius: radius.control },
});
