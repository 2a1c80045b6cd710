import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { colors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  icon: IconName;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row spread wrap>
        <Row style={styles.heading}>
          <Icon name={icon} size={22} />
          <Text variant="section" level={2} style={styles.glow}>
            {title}
          </Text>
        </Row>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  glow:
    Platform.OS === 'web'
      ? ({ textShadow: `0 1px 6px ${colors.glow}` } as TextStyle)
      : { textShadowColor: colors.glow, textShadowOffset: { width: 0, height: 1 }, textShadowRadius: 6 },
});
