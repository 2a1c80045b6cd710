import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <Card tone="warm" style={styles.card}>
      <Icon name={icon} size={44} color="pink" />
      <Text variant="heading" centered>
        {title}
      </Text>
      {text ? <Text centered>{text}</Text> : null}
      {action && <Button look="emphasis" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xxl, borderRadius: radius.header },
});
