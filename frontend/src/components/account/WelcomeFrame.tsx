import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Gradient, Icon, Screen, Text, type IconName } from '@/components/ui';
import { radius, space } from '@/theme';

const FORM_WIDTH = 420;

interface WelcomeFrameProps {
  icon: IconName;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the steps before Today: one narrow column under a banner. */
export function WelcomeFrame({ icon, title, subtitle, children }: WelcomeFrameProps): ReactElement {
  return (
    <Screen>
      <Column gap="xl" style={styles.column}>
        <Gradient name="header" style={styles.banner}>
          <Icon name={icon} size={40} color="white" />
          <Text variant="display" level={1} centered>
            {title}
          </Text>
          <Text color="white" centered>
            {subtitle}
          </Text>
        </Gradient>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center', marginTop: space.md },
  banner: { alignItems: 'center', gap: space.xs, padding: space.xl, borderRadius: radius.header },
});
