import type { SignedIn } from '@cockpit/core/schemas/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { startDemoBackend } from '@/lib/demoBackend';
import { beginSession, chooseServer, endSession, restoreSession } from '@/lib/session';
import { sendOwedLogouts } from '@/lib/session/owedLogouts';
import { storageKeys } from '@/lib/storageKeys';
import { scrubReport, startCrashReports } from '@/services/crashReports';
import { forgetEarlierInstall } from '@/services/tokenStorage';
import { useAccount } from '@/store/account';
import { renderRoutes } from './support/renderApp';

const mockKeychain = { items: new Map<string, string>(), isLocked: false };
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => {
    if (mockKeychain.isLocked) throw new Error('User interaction is not allowed');
    return mockKeychain.items.get(key) ?? null;
  },
  setItemAsync: async (key: string, value: string) => void mockKeychain.items.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.items.delete(key),
}));
jest.mock('socket.io-client', () => ({
  io: () => new Proxy({}, { get: (_, name, socket) => (name === 'connected' ? false : () => socket) }),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_: string, text: string) => createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const SERVER = 'https://team.example';
const network = {
  isUp: true,
  requests: [] as InternalAxiosRequestConfig[],
  canned: {} as Record<string, object>,
};
let maya: SignedIn;

/** The stand-in answers at every address, so no request leaves the test. */
beforeEach(async () => {
  const { standIn, adapter } = await startDemoBackend();
  maya = standIn.signedIn;
  Object.assign(network, { isUp: true, requests: [], canned: {} });
  axios.defaults.adapter = async (config) => {
    if (!network.isUp) throw new AxiosError('Network Error');
    network.requests.push(config);
    const data = network.canned[config.url!];
    return data ? { status: 200, statusText: '', headers: {}, config, data } : adapter(config);
  };
  mockKeychain.items.clear();
  mockKeychain.isLocked = false;
  await AsyncStorage.clear();
  await forgetEarlierInstall();
});

const plainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function restart() {
  useAccount.getState().workspace?.close();
  useAccount.setState({ workspace: null });
  await restoreSession();
  return useAccount.getState().workspace?.userId;
}

it('asks for the server, refuses plain HTTP, and keeps the token in secure storage alone', async () => {
  await renderRoutes('/');
  fireEvent.changeText(await screen.findByLabelText('Server address'), 'http://team.example');
  fireEvent.press(screen.getByText('Connect'));
  await screen.findByText(/Use an https:\/\/ address/);
  expect(network.requests).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Server address'), ' Team.Example/ ');
  fireEvent.press(screen.getByText('Connect'));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'ada@example.com');
  fireEvent.changeText(screen.getAllByLabelText('Password').at(-1)!, 'correct horse battery');
  fireEvent.press(screen.getByText('Sign in'));
  await screen.findByText('Create or join a team');

  expect(new Set(network.requests.map(({ baseURL }) => baseURL))).toEqual(new Set([`${SERVER}/api`]));
  expect(await plainStorage()).not.toContain(mockKeychain.items.get(storageKeys.token)!);
});

it('signs in with a provider through the relay and the link back', async () => {
  await chooseServer(SERVER);
  network.canned = { '/auth/ways': { codes: null, google: true, apple: false }, '/auth/google': maya };
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?code=the-ticket&state=${new URL(url).searchParams.get('state')}`,
  }));
  await renderRoutes('/sign-in');
  await screen.findByText('Apple sign-in isn’t set up');
  fireEvent.press(screen.getByText('Continue with Google'));
  await waitFor(() => expect(useAccount.getState().workspace?.userId).toBe(maya.user.id));

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^https:\/\/team.example\/api\/auth\/google\/start\?code_challenge=[\w-]{43}&/),
    'sprintcockpit://sign-in',
    {},
  );
  const sent = JSON.parse(network.requests.find(({ url }) => url === '/auth/google')!.data);
  expect(sent).toEqual({ ticket: 'the-ticket', verifier: expect.any(String) });
});

it('stays signed in across a restart and a locked keychain, but not a reinstall', async () => {
  await beginSession(SERVER, maya);
  mockKeychain.isLocked = true;
  await restart();
  mockKeychain.isLocked = false;
  expect(await restart()).toBe(maya.user.id);

  await AsyncStorage.clear();
  expect(await restart()).toBeUndefined();
  expect(mockKeychain.items.size).toBe(0);
});

it('owes the server a logout that was made offline, in secure storage', async () => {
  await beginSession(SERVER, maya);
  network.isUp = false;
  await endSession();
  await sendOwedLogouts();
  expect([...mockKeychain.items.keys()]).toEqual([storageKeys.owedLogouts]);
  expect(await plainStorage()).not.toContain(maya.user.id);

  network.isUp = true;
  await sendOwedLogouts();
  expect(network.requests.at(-1)).toMatchObject({
    url: '/auth/logout',
    headers: { Authorization: `Bearer ${maya.token}` },
  });
  expect(mockKeychain.items.size).toBe(0);
});

it('reports no crash from a test, and never a team’s text', async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  startCrashReports();
  await jest.advanceTimersByTimeAsync(0);
  expect(Sentry.init).not.toHaveBeenCalled();

  const stacktrace = { frames: [{ function: 'saveDoc', lineno: 7 }] };
  const report = scrubReport({
    type: undefined,
    message: 'private',
    user: { email: 'private' },
    request: { url: '/sign-in?code=private' },
    breadcrumbs: [{ message: 'private' }],
    contexts: { device: { name: 'private', model: 'Pixel' } },
    exception: { values: [{ type: 'TypeError', value: 'private', stacktrace }] },
  });
  expect(JSON.stringify(report)).not.toContain('private');
  expect(report.exception).toEqual({ values: [{ type: 'TypeError', stacktrace }] });
});
