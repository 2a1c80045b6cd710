import type { ActivityEntry } from '@cockpit/core/schemas/activity';
import { AppState } from 'react-native';
import { setPreference } from '@/hooks/usePreference';
import type { Workspace } from '@/lib/workspace';

export const CATCH_UP_LIMIT = 20;

export interface PushService {
  /** Starts delivery, and returns the way to stop it. */
  register(): () => void;
  /** Entries come newest first, and each only once. */
  onReceive(listener: (entries: ActivityEntry[]) => void): void;
}

/** With no push vendor, it raises what the socket brings and catches up on the rest when the app returns. */
export function createLocalPush(workspace: Workspace, teamId: string): PushService {
  const { api, realtime, preferences } = workspace;
  const markName = `notifiedUpTo.${teamId}`;
  const listeners: ((entries: ActivityEntry[]) => void)[] = [];
  let isRegistered = false;

  async function catchUp(): Promise<void> {
    const { items } = await api.request('GET /notifications', { limit: CATCH_UP_LIMIT + 1 });
    if (!isRegistered) return;
    const mark = preferences.getState()[markName] as number | undefined;
    // What happened before this device's first look is no news.
    const fresh = mark === undefined ? [] : items.filter(({ seq }) => seq > mark);
    const newest = Math.max(mark ?? 0, items[0]?.seq ?? 0);
    if (newest !== mark) setPreference(workspace, markName, newest);
    if (fresh.length > 0) listeners.forEach((listener) => listener(fresh));
  }

  // An event only prompts the same catch-up, so one that overtakes another can't hide it.
  const check = (): void => void catchUp().catch(() => undefined);

  return {
    register() {
      isRegistered = true;
      const stops = [realtime.on('notification:new', check), realtime.on('connect', check)];
      const foreground = AppState.addEventListener('change', (state) => state === 'active' && check());
      check();
      return () => {
        isRegistered = false;
        foreground.remove();
        stops.forEach((stop) => stop());
      };
    },
    onReceive: (listener) => void listeners.push(listener),
  };
}
