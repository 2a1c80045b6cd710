import type { ReactElement } from 'react';

export function NextReleaseCard(): ReactElement | null {
  return null;
}
