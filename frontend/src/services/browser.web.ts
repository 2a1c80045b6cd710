import type { OtherTabs } from '@/lib/edits/queue';
import { whenSettled } from '@/lib/firstScreen';

function listen<Name extends keyof WindowEventMap>(
  names: Name[],
  listener: (event: WindowEventMap[Name]) => void,
): () => void {
  names.forEach((name) => window.addEventListener(name, listener));
  return () => names.forEach((name) => window.removeEventListener(name, listener));
}

export function tabsSharing(keyPrefix: string): OtherTabs | null {
  return {
    alone: (work) => navigator.locks.request(keyPrefix, work),
    onWrite: (listener) =>
      listen(['storage'], ({ key }) => (key ?? keyPrefix).startsWith(keyPrefix) && listener()),
  };
}

/** NetInfo leaves these events out in browsers that have `navigator.connection`. */
export function onBrowserConnectionChange(listener: () => void): () => void {
  return listen(['online', 'offline'], listener);
}

/** Only a built app has the worker. Where a browser refuses it, the app still works, but needs the server to open. */
export function keepAppShell(): void {
  if (!__DEV__)
    whenSettled()
      .then(() => navigator.serviceWorker.register('/service-worker.js'))
      .catch(() => undefined);
}
