import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme';

/** The footer of a wide screen, which sits under the second of its two columns. */
export function FooterActions({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={useIsWide() && styles.half}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ half: { width: '50%', alignSelf: 'flex-end', paddingLeft: space.md } });
