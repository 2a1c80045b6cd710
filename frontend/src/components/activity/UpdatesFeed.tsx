import type { ReactElement } from 'react';

export function UpdatesFeed(): ReactElement | null {
  return null;
}
