import { ApiError } from '@cockpit/core/api/errors';
import { owedLogoutStorage } from '@/services/tokenStorage';
import { createApi } from '../api';

const RETRY_MS = 5_000;
// Keeps the entry under what secure storage accepts.
const MOST_KEPT = 4;

/** A token that this device has stopped using, and that its server hasn't revoked yet. */
export interface OwedLogout {
  serverUrl: string;
  userId: string;
  token: string;
}

let retry: ReturnType<typeof setTimeout> | undefined;

async function readOwed(): Promise<OwedLogout[]> {
  return JSON.parse((await owedLogoutStorage.read()) ?? '[]');
}

export async function oweLogout(logout: OwedLogout): Promise<void> {
  await owedLogoutStorage.write(JSON.stringify([...(await readOwed()), logout].slice(-MOST_KEPT)));
}

export async function forgetLogout(token: string): Promise<void> {
  const rest = (await readOwed()).filter((owed) => owed.token !== token);
  await (rest.length > 0 ? owedLogoutStorage.write(JSON.stringify(rest)) : owedLogoutStorage.clear());
}

async function isRevoked(logout: OwedLogout): Promise<boolean> {
  try {
    await createApi(logout).request('POST /auth/logout', {});
    return true;
  } catch (error) {
    return error instanceof ApiError && error.status === 401;
  }
}

const underWay = new Map<string, Promise<void>>();

async function send(logout: OwedLogout): Promise<void> {
  if (await isRevoked(logout)) return forgetLogout(logout.token);
  clearTimeout(retry);
  retry = setTimeout(() => void sendOwedLogouts(), RETRY_MS);
}

/** Sends what is owed, to one server or to all, and keeps trying until each has answered. */
export async function sendOwedLogouts(serverUrl?: string): Promise<void> {
  const owed = (await readOwed()).filter(
    (logout) => serverUrl === undefined || logout.serverUrl === serverUrl,
  );
  for (const logout of owed) {
    const sending = underWay.get(logout.token) ?? send(logout).finally(() => underWay.delete(logout.token));
    underWay.set(logout.token, sending);
    await sending;
  }
}
