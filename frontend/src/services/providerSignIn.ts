import { APP_RETURN_LINK, RETURN_PATH, type ProviderName } from '@cockpit/core/rules/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { storageKeys } from '@/lib/storageKeys';

/** Stored, because the page or the app may be started afresh by the time the provider answers. */
export interface ProviderAttempt {
  provider: ProviderName;
  state: string;
  verifier: string;
  returnTo: string | null;
}

/**
 * Opens the provider through the server's relay. It answers the parameters of the link back, or null when
 * there is none yet: a browser leaves the page for it, and Android may deliver it as an incoming link.
 */
export async function openProvider(
  serverUrl: string,
  { provider, returnTo }: Pick<ProviderAttempt, 'provider' | 'returnTo'>,
): Promise<Record<string, string> | null> {
  const { AuthRequest } = await import('expo-auth-session');
  const isWeb = Platform.OS === 'web';
  const redirectUri = isWeb ? location.origin + RETURN_PATH : APP_RETURN_LINK;
  const request = new AuthRequest({ clientId: 'app', redirectUri });
  const relay = { authorizationEndpoint: `${serverUrl}/api/auth/${provider}/start` };
  const url = await request.makeAuthUrlAsync(relay);
  const attempt: ProviderAttempt = {
    provider,
    returnTo,
    state: request.state,
    verifier: request.codeVerifier ?? '',
  };
  await AsyncStorage.setItem(storageKeys.providerAttempt, JSON.stringify(attempt));

  if (isWeb) {
    location.assign(url);
    return null;
  }
  const result = await request.promptAsync(relay);
  return 'params' in result ? result.params : null;
}

/** The attempt that a link answers, once. A link that this device didn't ask for has none. */
export async function takeProviderAttempt(state: string): Promise<ProviderAttempt | null> {
  const attempt: ProviderAttempt | null = JSON.parse(
    (await AsyncStorage.getItem(storageKeys.providerAttempt)) ?? 'null',
  );
  if (attempt?.state !== state) return null;
  await AsyncStorage.removeItem(storageKeys.providerAttempt);
  return attempt;
}
