import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const PROBE_EVERY_MS = 3_000;

export function noteReachable(isReachable: boolean): void {
  onlineManager.setOnline(isReachable);
}

/** Offline means that our server doesn't answer. While it doesn't, `probe` asks it again. */
export function watchReachability(serverUrl: string | null, probe: () => Promise<unknown>): () => void {
  const check = (): void => void probe().catch(() => undefined);
  onlineManager.setEventListener(() => undefined);
  noteReachable(true);
  const timer = setInterval(() => onlineManager.isOnline() || check(), PROBE_EVERY_MS);
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  let stopListening: (() => void) | undefined;
  if (serverUrl !== null) {
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/api/health`,
      reachabilityTest: async (response) => response.ok,
      useNativeReachability: false,
    });
    stopListening = NetInfo.addEventListener(
      ({ isConnected }) => isConnected === onlineManager.isOnline() || check(),
    );
  }
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopListening?.();
  };
}
