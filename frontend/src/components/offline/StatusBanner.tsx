import type { ReactElement } from 'react';

export function StatusBanner(): ReactElement | null {
  return null;
}
