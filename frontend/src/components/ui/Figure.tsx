import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Layout';
import { Text } from './Text';

/** It goes in a row that wraps, so that large text moves it down and never splits a word. */
export function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <Column gap="none" style={styles.figure}>
      <Text variant="figure" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text variant="meta">{caption}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '26%', maxWidth: '100%' } });
