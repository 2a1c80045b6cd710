import type { ReactElement } from 'react';

export function NotificationToggles(): ReactElement | null {
  return null;
}
