import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme';

interface FooterActionsProps {
  under?: 'first' | 'second';
  children: ReactNode;
}

/** The footer of a wide screen, which sits under one of its two columns. */
export function FooterActions({ under = 'second', children }: FooterActionsProps): ReactElement {
  return (
    <Column gap="sm" style={useIsWide() && styles[under]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  first: { width: '50%', paddingRight: space.md },
  second: { width: '50%', alignSelf: 'flex-end', paddingLeft: space.md },
});
