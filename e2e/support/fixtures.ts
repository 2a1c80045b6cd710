import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { SAMPLE_PASSWORD, samplePeople, type PersonName } from '@cockpit/core/stand-in/sample/cast';
import { buildSampleTeam } from '@cockpit/core/stand-in/sample/team';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { openServer, type Person, type TestServer } from '../../backend/test/support/server';

// The app's folder is CommonJS to Node.
const { storageKeys } = createRequire(import.meta.url)('../../frontend/src/lib/storageKeys');

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };
export const webFolder = fileURLToPath(new URL('../../dist/web', import.meta.url));

interface Fixtures {
  /** Settings of the server, for `test.use`. */
  serverEnv: Record<string, string>;
  server: TestServer;
  /** Opens the app in a browser of its own, as that person or signed out, at the server's time. */
  open(
    person: Pick<Person, 'id' | 'token'> | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export async function signInBrowser(
  context: BrowserContext,
  address: string,
  person: Pick<Person, 'id' | 'token'>,
) {
  const name = `cockpit${new URL(address).port}`;
  await context.addCookies([
    { name, value: person.token!, url: address, httpOnly: true, sameSite: 'Strict' },
  ]);
}

export function storedAccount(address: string, userId: string) {
  const value = JSON.stringify({ serverUrl: '', userId });
  return {
    cookies: [],
    origins: [{ origin: address, localStorage: [{ name: storageKeys.account, value }] }],
  };
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, provide) {
    const server = await openServer({ webFolder, env: serverEnv });
    await provide(server);
    await server.close();
  },

  async open({ browser, server }, provide) {
    const address = await server.listen();
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: address,
        viewport: PHONE,
        locale: 'en-GB',
        timezoneId: 'UTC',
        serviceWorkers: 'block',
        storageState: person ? storedAccount(address, person.id) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => crashes.push(error.error().stack ?? String(error.error())));
      await context.clock.setSystemTime(server.clock.now());
      if (person) await signInBrowser(context, address, person);
      const page = await context.newPage();
      // A test may go offline at once, which a person can't do before the rest of the app has arrived.
      const arrival = page.waitForEvent('requestfinished', {
        predicate: (request) => request.url().includes('laterParts'),
        timeout: 0,
      });
      await Promise.all([page.goto(path), arrival]);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

/** Fills the server with the sample team, and answers a way to sign in as one of its people. */
export async function withSampleTeam(server: TestServer) {
  await buildSampleTeam(server.ports, 'UTC');
  return (name: PersonName) => server.signIn(samplePeople[name].email, SAMPLE_PASSWORD);
}

export { expect };
