import type { ReactElement } from 'react';
import { Column, Text } from '@/components/ui';

export function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <Column gap="none" fill>
      <Text variant="figure" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text variant="meta">{caption}</Text>
    </Column>
  );
}
