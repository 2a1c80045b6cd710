import { toHttpRequest } from '@cockpit/core/api/address';
import { routeTable, type InputOf, type OutputOf, type RouteKey } from '@cockpit/core/api/routes';
import { buildApp } from '../../app/app';
import { readSettings } from '../../app/settings';
import { openTestEngine } from './engines';

/** Thursday morning in the middle of the usual test sprint. */
export const USUAL_NOW = '2027-03-04T10:00:00.000Z';
export const PASSWORD = 'correct horse battery';

export function manualClock(start = USUAL_NOW) {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set: (instant: string) => void (time = Date.parse(instant)),
    advance: (milliseconds: number) => void (time += milliseconds),
  };
}

export interface ServerOptions {
  now?: string;
  env?: Record<string, string>;
  webFolder?: string;
}

/** The real app on a fresh store, with a clock that moves only when told. The caller closes it. */
export async function openServer({ now, env = {}, webFolder }: ServerOptions = {}) {
  const clock = manualClock(now);
  const store = await openTestEngine();
  const { app, ports } = await buildApp({
    settings: readSettings({ RATE_LIMIT_PER_MIN: '1000000', ...env }),
    engine: store.engine,
    clock,
    webFolder,
  });
  let address: Promise<string> | undefined;

  function client(token?: string) {
    /** Answers the status and body, whatever they are. */
    async function attempt(route: RouteKey, input: object = {}, headers: Record<string, string> = {}) {
      const { method, path, query, body } = toHttpRequest(route, input);
      const response = await app.inject({
        method,
        url: `/api${path}`,
        query: query as Record<string, string>,
        payload: body,
        headers: { ...(token ? { authorization: `Bearer ${token}` } : {}), ...headers },
      });
      return {
        status: response.statusCode,
        body: response.body ? response.json() : undefined,
        headers: response.headers,
      };
    }

    /** Answers the body. It throws on a refusal, or on a body that the route's schema doesn't describe. */
    async function call<Key extends RouteKey>(route: Key, input = {} as InputOf<Key>, headers = {}) {
      const { status, body } = await attempt(route, input as object, headers);
      if (status >= 300) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
      routeTable.get(route)?.output?.parse(body);
      return body as OutputOf<Key>;
    }
    return { token, attempt, call };
  }

  async function signIn(email: string, password = PASSWORD) {
    const { body } = await client().attempt('POST /auth/login', { email, password });
    if (!body.token) throw new Error(`${email} could not sign in: ${JSON.stringify(body)}`);
    return { ...client(body.token), id: body.user.id as string, email };
  }

  return {
    app,
    ports,
    clock,
    client,
    signIn,
    /** Listens on a free loopback port and answers the address. */
    listen: () => (address ??= app.listen({ port: 0, host: '127.0.0.1' })),
    async close() {
      await app.close();
      await store.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof openServer>>;
export type Person = Awaited<ReturnType<TestServer['signIn']>>;
