import type { ReactElement } from 'react';

export function ReleasePicker(_props: {
  projectId: string;
  value: string | null;
  onChange(releaseId: string | null): void;
}): ReactElement | null {
  return null;
}
