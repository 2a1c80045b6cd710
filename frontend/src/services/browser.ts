import type { OtherTabs } from '@/lib/edits/queue';

// What only a browser needs. A phone has one copy of the app, and it is installed.

export function tabsSharing(_keyPrefix: string): OtherTabs | null {
  return null;
}

export function onBrowserConnectionChange(_listener: () => void): () => void {
  return () => undefined;
}

export function keepAppShell(): void {}
