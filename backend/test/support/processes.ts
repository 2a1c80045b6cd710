import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { toHttpRequest } from '@cockpit/core/api/address';
import type { InputOf, OutputOf, RouteKey } from '@cockpit/core/api/routes';
import { PASSWORD, type TestServer } from './server';

export const CLI = fileURLToPath(new URL('../../../dist/server/cli.js', import.meta.url));

type Env = Record<string, string>;

export function makeFolder() {
  const path = mkdtempSync(join(tmpdir(), 'cockpit-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/** A child with only these settings, whatever the shell that runs the tests has set. */
export function spawnProgram([program, ...args]: string[], env: Env, options: SpawnOptions = {}) {
  const child = spawn(program!, args, { ...options, env: { PATH: process.env.PATH, ...env }, stdio: 'pipe' });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  return { child, output, ended, stop };
}

export function runCli(args: string[], env: Env = {}) {
  return spawnProgram([process.execPath, CLI, ...args], env).ended;
}

/** The clients of `openServer`, over real HTTP. */
export function remoteServer(address: string) {
  function client(token?: string) {
    async function attempt(route: RouteKey, input: object = {}, headers: Env = {}) {
      const { method, path, query, body } = toHttpRequest(route, input);
      const response = await fetch(`${address}/api${path}?${new URLSearchParams(query as Env)}`, {
        method,
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
        body: body && JSON.stringify(body),
      });
      const text = await response.text();
      return {
        status: response.status,
        body: text ? JSON.parse(text) : undefined,
        headers: Object.fromEntries(response.headers),
      };
    }
    async function call<Key extends RouteKey>(route: Key, input = {} as InputOf<Key>, headers = {}) {
      const { status, body } = await attempt(route, input as object, headers);
      if (status >= 300) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
      return body as OutputOf<Key>;
    }
    return { token, attempt, call };
  }
  async function signIn(email: string, password = PASSWORD) {
    const { body } = await client().attempt('POST /auth/login', { email, password });
    if (!body.token) throw new Error(`${email} could not sign in: ${JSON.stringify(body)}`);
    return { ...client(body.token), id: body.user.id as string, email };
  }
  return { address, client, signIn, listen: async () => address } as unknown as TestServer & {
    address: string;
  };
}

/** The built server as a process of its own, on a free loopback port. The caller stops it. */
export async function launchServer(
  env: Env,
  command = [process.execPath, CLI, 'serve'],
  options?: SpawnOptions,
) {
  const program = spawnProgram(command, { PORT: '0', RATE_LIMIT_PER_MIN: '100000000', ...env }, options);
  const address = await new Promise<string>((resolve, reject) => {
    program.child.stdout.on('data', () => {
      const found = /https?:\/\/\S+/.exec(program.output.stdout);
      if (found) resolve(found[0]);
    });
    program.ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)), reject);
  });
  return { ...remoteServer(address), ...program };
}

export type LaunchedServer = Awaited<ReturnType<typeof launchServer>>;
