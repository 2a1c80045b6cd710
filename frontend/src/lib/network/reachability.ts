import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onBrowserConnectionChange } from '@/services/browser';
import { whenShown } from '../firstScreen';
import type { Realtime } from '../realtime';

const PROBE_EVERY_MS = 3_000;

export function noteReachable(isReachable: boolean): void {
  onlineManager.setOnline(isReachable);
}

/** NetInfo would otherwise probe Google, or trust Android's verdict, which is wrong on a network with no internet. */
function watchNetInfo(serverUrl: string, onDoubt: () => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const seemsOnline = isConnected !== false && isInternetReachable !== false;
    if (seemsOnline !== onlineManager.isOnline()) onDoubt();
  });
}

/**
 * Offline means that our server doesn't answer, and only a request decides that. Everything else is a reason to
 * send `probe`: a change of network, a dropped socket, a return to the foreground, or being offline still.
 */
export function watchReachability(
  serverUrl: string | null,
  realtime: Realtime,
  probe: () => Promise<unknown>,
): () => void {
  let probesUnderWay = 0;
  async function check(): Promise<void> {
    probesUnderWay += 1;
    await Promise.allSettled([probe()]);
    probesUnderWay -= 1;
  }

  onlineManager.setEventListener(() => undefined);
  focusManager.setFocused(true);
  noteReachable(true);
  const timer = setInterval(() => onlineManager.isOnline() || probesUnderWay > 0 || check(), PROBE_EVERY_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void check();
  });
  const stops = [
    () => clearInterval(timer),
    () => foreground.remove(),
    realtime.on('disconnect', check),
    realtime.on('connect', () => onlineManager.isOnline() || check()),
  ];
  let isStopped = false;
  // Until then the first screen's own requests tell.
  void whenShown().then(() => {
    if (serverUrl !== null && !isStopped)
      stops.push(watchNetInfo(serverUrl, check), onBrowserConnectionChange(check));
  });
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}
