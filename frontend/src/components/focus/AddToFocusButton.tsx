import type { ReactElement } from 'react';

export function AddToFocusButton(_props: {
  refType: 'task' | 'bug';
  refId: string;
  text: string;
}): ReactElement | null {
  return null;
}
