import type { SignedIn } from '@cockpit/core/schemas/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { tokenStorage } from '@/services/tokenStorage';
import { useAccount } from '@/store/account';
import { createApi, type Api } from '../api';
import { memoryStorage } from '../deviceStorage';
import { storageKeys } from '../storageKeys';
import { openWorkspace, type WorkspaceOptions } from '../workspace';

interface StoredAccount {
  serverUrl: string;
  userId: string;
}

async function enter(options: Omit<WorkspaceOptions, 'onSignInExpired'>): Promise<void> {
  useAccount.getState().workspace?.close();
  const workspace = await openWorkspace({ ...options, onSignInExpired: () => void leave() });
  useAccount.setState({ workspace, isRestored: true });
}

async function leave(): Promise<void> {
  useAccount.getState().workspace?.close();
  useAccount.setState({ workspace: null });
  await Promise.all([AsyncStorage.removeItem(storageKeys.account), tokenStorage.clear()]);
}

export function signedOutApi(serverUrl: string): Api {
  return createApi({ serverUrl, token: Platform.OS === 'web' ? '' : undefined });
}

export async function restoreSession(): Promise<void> {
  const account: StoredAccount | null = JSON.parse(
    (await AsyncStorage.getItem(storageKeys.account)) ?? 'null',
  );
  const token = account && (await tokenStorage.read());
  if (account && token !== null) await enter({ ...account, token, storage: AsyncStorage });
  else useAccount.setState({ isRestored: true });
}

export async function beginSession(serverUrl: string, { token, user }: SignedIn): Promise<void> {
  const account: StoredAccount = { serverUrl, userId: user.id };
  await tokenStorage.write(token);
  await AsyncStorage.setItem(storageKeys.account, JSON.stringify(account));
  await enter({ ...account, token, storage: AsyncStorage });
}

export async function beginDemo(): Promise<void> {
  const demo = await (await import('../demoBackend')).startDemoBackend();
  const { token, user } = demo.standIn.signedIn;
  await enter({ serverUrl: '', userId: user.id, token, storage: memoryStorage(), demo });
}

export async function endSession(): Promise<void> {
  const { workspace } = useAccount.getState();
  await workspace?.api.request('POST /auth/logout', {});
  await leave();
  await workspace?.shelf.clear();
}
