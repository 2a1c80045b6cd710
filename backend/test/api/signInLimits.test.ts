import { createAccount } from '@cockpit/core/features/accounts/signIn';
import { guess } from '@cockpit/core/features/accounts/tries';
import { purgeExpiredSignIns } from '@cockpit/core/features/accounts/upkeep';
import { DAY_MS, MINUTE_MS } from '@cockpit/core/rules/dates';
import { describe, expect, it } from 'vitest';
import { startServer } from '../support/api';
import { PASSWORD, type TestServer } from '../support/server';
import { publicContext, startMailingServer } from '../support/signIn';
import { formTeam } from '../support/teams';

const email = 'ada@example.com';

async function statusCounts(times: number, send: () => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, send))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

async function login(server: TestServer, password: string, remoteAddress = '127.0.0.1', address = email) {
  const payload = { email: address, password };
  const response = await server.app.inject({
    method: 'POST',
    url: '/api/auth/login',
    payload,
    remoteAddress,
  });
  return { status: response.statusCode, retryAfter: response.headers['retry-after'] };
}

describe('wrong passwords and invite codes', () => {
  it('stop at 10 in 15 minutes under parallel tries, without locking the owner out elsewhere', async () => {
    const server = await startServer();
    await server.signIn(email);
    expect(await statusCounts(25, () => login(server, 'not the password'))).toEqual({ 401: 10, 429: 15 });
    server.clock.advance(5 * MINUTE_MS);
    expect(await login(server, PASSWORD)).toEqual({ status: 429, retryAfter: '600' });
    expect((await login(server, PASSWORD, '127.0.0.2')).status).toBe(200);
    server.clock.advance(10 * MINUTE_MS);
    expect((await login(server, PASSWORD)).status).toBe(200);
  });

  it('never count a right one', async () => {
    const server = await startServer();
    for (let count = 0; count < 12; count++) expect((await login(server, PASSWORD)).status).toBe(200);
  });

  it('stop at 100 from one client, over any accounts', async () => {
    const server = await startServer();
    await server.signIn(email);
    for (let count = 0; count < 99; count++)
      await guess(publicContext(server), `${count}@example.com`, async () => false);
    expect((await login(server, 'not the password')).status).toBe(401);
    expect((await login(server, PASSWORD)).status).toBe(429);
  });

  it('stop someone who guesses at invite codes', async () => {
    const server = await startServer();
    const { team } = await formTeam(server);
    const eve = await server.signIn('eve@example.com');
    const join = (inviteCode: string) => eve.attempt('POST /teams/join', { inviteCode });
    expect(await statusCounts(12, () => join('000000'))).toEqual({ 404: 10, 429: 2 });
    expect((await join(team.inviteCode!)).status).toBe(429);
  });
});

describe('codes', () => {
  it('are mailed five times an hour', async () => {
    const { server, visitor, mailbox } = await startMailingServer();
    const ask = () => visitor.attempt('POST /auth/code', { email });
    expect(await statusCounts(8, ask)).toEqual({ 202: 5, 429: 3 });
    expect(mailbox.mails).toHaveLength(5);
    server.clock.advance(60 * MINUTE_MS);
    expect((await ask()).status).toBe(202);
  });

  it('can be wrong 20 times a day, which leaves the password working', async () => {
    const server = await startServer();
    await server.signIn(email);
    const tryCode = () => server.client().attempt('POST /auth/code', { email, code: '123456' });
    expect(await statusCounts(23, tryCode)).toEqual({ 401: 20, 429: 3 });
    expect((await tryCode()).body.message).toBe('Too many tries. Try again in 24 hours.');
    expect((await login(server, PASSWORD)).status).toBe(200);
    server.clock.advance(DAY_MS);
    expect((await tryCode()).status).toBe(401);
  });
});

it('lets one client make 100 accounts an hour', async () => {
  const server = await startServer();
  for (let count = 0; count < 99; count++) {
    await createAccount(publicContext(server), {
      email: `${count}@example.com`,
      emailProven: false,
      authProvider: 'email',
    });
  }
  expect((await login(server, PASSWORD)).status).toBe(200);
  expect((await login(server, PASSWORD, '127.0.0.1', 'late@example.com')).status).toBe(429);
  expect((await login(server, PASSWORD)).status).toBe(200);
});

it('purges what has expired, and nothing that still works', async () => {
  const { server, visitor, requestCode } = await startMailingServer();
  await visitor.call('POST /auth/code', { email, code: await requestCode(email) });
  await requestCode(email);
  await visitor.call('POST /auth/nonce');
  async function leftAfter(days: number) {
    server.clock.advance(days * DAY_MS);
    const { global, now } = publicContext(server);
    await purgeExpiredSignIns(global, now);
    const tables = [global.signInCodes, global.signInTries, global.signInPasses, global.tokens];
    return Promise.all(tables.map((table) => table.count()));
  }
  expect(await leftAfter(0)).toEqual([1, 3, 1, 1]);
  expect(await leftAfter(1)).toEqual([0, 0, 0, 1]);
  expect(await leftAfter(90)).toEqual([0, 0, 0, 0]);
});
