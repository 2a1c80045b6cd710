import { readServerAddress } from '@cockpit/core/rules/serverAddress';
import type { SignedIn } from '@cockpit/core/schemas/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { forgetEarlierInstall, tokenStorage } from '@/services/tokenStorage';
import { currentWorkspace, useAccount } from '@/store/account';
import { createApi, type Api } from '../api';
import { adoptEarlyReads } from '../cache/earlyReads';
import { memoryStorage } from '../deviceStorage';
import { storageKeys } from '../storageKeys';
import { uploadLaneOf } from '../uploads';
import { openWorkspace, type Workspace, type WorkspaceOptions } from '../workspace';
import { forgetLogout, oweLogout, sendOwedLogouts } from './owedLogouts';
import { dropCacheOnLeaving, dropStoredCache } from './teamCache';

interface StoredAccount {
  serverUrl: string;
  userId: string;
}

async function storedAccount(): Promise<StoredAccount | null> {
  return JSON.parse((await AsyncStorage.getItem(storageKeys.account)) ?? 'null');
}

async function enter(options: Omit<WorkspaceOptions, 'onSignInExpired'>): Promise<void> {
  useAccount.getState().workspace?.close();
  const workspace = await openWorkspace({
    ...options,
    onSignInExpired: () => void leave(workspace, { hasExpired: true }),
  });
  dropCacheOnLeaving(workspace);
  adoptEarlyReads(workspace.queryClient, workspace.api, workspace.userId);
  useAccount.setState({ workspace, isRestored: true, hasExpired: false });
}

/** The cache always goes. An expired sign-in keeps the unsent edits, for when the same person returns. */
async function leave(workspace: Workspace, { hasExpired }: { hasExpired: boolean }): Promise<void> {
  workspace.close();
  useAccount.setState({ workspace: null, hasExpired });
  // Another tab may have signed someone else in meanwhile.
  if ((await storedAccount())?.userId === workspace.userId) {
    await Promise.all([AsyncStorage.removeItem(storageKeys.account), tokenStorage.clear()]);
  }
  await dropStoredCache(workspace);
  if (hasExpired) return;
  const lane = uploadLaneOf(workspace);
  for (const { design } of lane.store.getState().uploads) await lane.discard(design.id);
  await workspace.shelf.clear();
}

export function signedOutApi(serverUrl: string): Api {
  return createApi({ serverUrl, token: Platform.OS === 'web' ? '' : undefined });
}

export async function chooseServer(serverUrl: string): Promise<void> {
  await AsyncStorage.setItem(storageKeys.server, serverUrl);
  useAccount.setState({ serverUrl });
}

async function chosenServer(): Promise<string | null> {
  if (Platform.OS === 'web') return '';
  const stored = await AsyncStorage.getItem(storageKeys.server);
  const address = readServerAddress(stored ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  return 'origin' in address ? address.origin : null;
}

function restoreOnNextReturn(): void {
  const listener = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    listener.remove();
    if (!useAccount.getState().workspace) void restoreSession();
  });
}

async function enterStoredAccount(): Promise<void> {
  useAccount.setState({ serverUrl: await chosenServer() });
  await forgetEarlierInstall();
  const account = await storedAccount();
  // A locked keychain can't be read, which is no reason to sign anyone out.
  const token = account && (await tokenStorage.read().catch(restoreOnNextReturn));
  if (account && typeof token === 'string') await enter({ ...account, token, storage: AsyncStorage });
  sendOwedLogouts().catch(() => undefined);
}

/** Damaged storage leads to the sign-in, not to a blank screen. */
export async function restoreSession(): Promise<void> {
  await Promise.allSettled([enterStoredAccount()]);
  useAccount.setState({ isRestored: true });
}

export async function beginSession(serverUrl: string, { token, user }: SignedIn): Promise<void> {
  const account: StoredAccount = { serverUrl, userId: user.id };
  // On the web this sign-in has replaced the cookie, so a logout that is still owed would end it.
  await forgetLogout(token);
  await tokenStorage.write(token);
  await AsyncStorage.setItem(storageKeys.account, JSON.stringify(account));
  await enter({ ...account, token, storage: AsyncStorage });
}

export async function beginDemo(): Promise<void> {
  const demo = await (await import('../demoBackend')).startDemoBackend();
  const { token, user } = demo.standIn.signedIn;
  useAccount.setState({ returnTo: null });
  await enter({ serverUrl: '', userId: user.id, token, storage: memoryStorage(), demo });
}

/** The edits, uploads and doc drafts that signing out would lose. */
export async function unsentCount(workspace: Workspace): Promise<number> {
  const { edits } = workspace.queue.store.getState();
  const { uploads } = uploadLaneOf(workspace).store.getState();
  const drafts = await workspace.shelf.entries(storageKeys.docDrafts);
  return edits.length + uploads.length + drafts.length;
}

/** Wipes the device at once, offline too. The server hears of it as soon as it can be reached. */
export async function endSession(): Promise<void> {
  const { workspace } = useAccount.getState();
  if (!workspace) return;
  const token = workspace.demo ? null : await tokenStorage.read();
  if (token !== null)
    await oweLogout({ serverUrl: workspace.api.serverUrl, userId: workspace.userId, token });
  await leave(workspace, { hasExpired: false });
  void sendOwedLogouts();
}

/** For deleting the account, whose dropped socket may expire the sign-in before the answer is here. */
export async function wipeAfter(deletion: () => Promise<void>): Promise<void> {
  const workspace = currentWorkspace();
  await deletion();
  await leave(workspace, { hasExpired: false });
  useAccount.setState({ returnTo: null });
}
