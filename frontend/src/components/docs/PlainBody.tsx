import type { ReactElement } from 'react';
import { Text } from '@/components/ui';

export function PlainBody({ body }: { body: string }): ReactElement {
  return (
    <Text variant="large" selectable>
      {body}
    </Text>
  );
}
