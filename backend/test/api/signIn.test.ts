import { MINUTE_MS } from '@cockpit/core/rules/dates';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createCodeSender } from '../../app/services/signIn/codeSender';
import { readSettings } from '../../app/settings';
import { startServer } from '../support/api';
import { otherCode } from '../support/mailbox';
import { PASSWORD } from '../support/server';
import { plantAccount, refusal, startMailingServer } from '../support/signIn';

const email = 'ada@example.com';

describe('a password', () => {
  it('makes an unproven account at once without mail, whatever the case and spaces of the address', async () => {
    const server = await startServer();
    const ada = await server.signIn('  Ada.Lovelace@Example.COM ');
    expect((await server.signIn('ada.lovelace@example.com')).id).toBe(ada.id);
    expect((await ada.call('GET /me')).user).toEqual({
      id: ada.id,
      email: 'ada.lovelace@example.com',
      displayName: 'Ada Lovelace',
      authProvider: 'email',
      createdAt: server.clock.now().toISOString(),
    });
    expect(await ada.call('GET /auth/account')).toMatchObject({ emailProven: false, hasPassword: true });
  });

  it('is refused when wrong or short, and matches however its accents were composed', async () => {
    const server = await startServer();
    await server.signIn(email, 'caf\u00e9 au lait');
    const tryWith = (password: string) => server.client().attempt('POST /auth/login', { email, password });
    expect(refusal(await tryWith('cafe au lait'))).toEqual([401, 'wrong_password']);
    expect(refusal(await tryWith('short'))).toEqual([422, 'invalid']);
    expect((await tryWith('cafe\u0301 au lait')).status).toBe(200);
  });

  it('makes one account of a sign-up that is sent twice at once', async () => {
    const server = await startServer();
    const [first, second] = await Promise.all([server.signIn(email), server.signIn(email)]);
    expect(second.id).toBe(first.id);
  });

  it('needs a mailed code for a new address where there is mail', async () => {
    const { visitor, mailbox } = await startMailingServer();
    const login = (code?: string) => visitor.attempt('POST /auth/login', { email, password: PASSWORD, code });
    expect(await login()).toMatchObject({ status: 202, body: { codeSentTo: email } });
    const code = mailbox.codeFor(email);
    expect(refusal(await login(otherCode(code)))).toEqual([401, 'wrong_code']);
    expect((await login(code)).status).toBe(200);
    expect((await login()).status).toBe(200);
    expect(mailbox.mails).toHaveLength(1);
  });

  it('is never set on an account that has none', async () => {
    const { visitor, requestCode } = await startMailingServer();
    await visitor.call('POST /auth/code', { email, code: await requestCode(email) });
    const login = { email, password: PASSWORD, code: await requestCode(email) };
    expect(refusal(await visitor.attempt('POST /auth/login', login))).toEqual([401, 'wrong_password']);
  });
});

describe('a magic code', () => {
  it('comes by mail alone, takes stray spaces and works once, in parallel too', async () => {
    const { visitor, mailbox } = await startMailingServer({ MAIL_FROM: 'Cockpit <cockpit@example.com>' });
    const asked = await visitor.attempt('POST /auth/code', { email });
    expect([asked.status, asked.body]).toEqual([202, { codeSentTo: email }]);
    expect(mailbox.mails[0]!.source).toContain('From: Cockpit <cockpit@example.com>');

    const code = mailbox.codeFor(email).replace(/^.../, ' $& ');
    const answers = await Promise.all(
      [1, 2, 3].map(() => visitor.attempt('POST /auth/code', { email, code })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    expect(answers.find(({ status }) => status === 401)!.body).toMatchObject({
      message: 'Wrong code',
      field: 'code',
    });
  });

  it('expires, dies after five wrong tries and opens no other address', async () => {
    const { server, visitor, requestCode } = await startMailingServer();
    const status = async (code: string, address = email) =>
      (await visitor.attempt('POST /auth/code', { email: address, code })).status;

    const expired = await requestCode(email);
    server.clock.advance(10 * MINUTE_MS);
    expect(await status(expired)).toBe(401);

    const guessedAt = await requestCode(email);
    for (let count = 0; count < 5; count++) await status(otherCode(guessedAt));
    expect(await status(guessedAt)).toBe(401);

    const fresh = await requestCode(email);
    expect(await status(fresh, 'eve@example.com')).toBe(401);
    expect(await status(fresh)).toBe(200);
  });

  it('says so when the mail is refused, and keeps the earlier code', async () => {
    const { visitor, mailbox, requestCode } = await startMailingServer();
    const code = await requestCode(email);
    mailbox.state.refusing = true;
    expect(refusal(await visitor.attempt('POST /auth/code', { email }))).toEqual([
      502,
      'service_unreachable',
    ]);
    expect((await visitor.attempt('POST /auth/code', { email, code })).status).toBe(200);
  });

  it('is printed in the terminal of a private server without mail', async () => {
    const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    onTestFinished(() => printed.mockRestore());
    const server = await startServer();
    const ada = await server.signIn(email);
    expect(await ada.call('GET /auth/ways')).toEqual({ codes: 'terminal', google: false, apple: false });
    await server.client().call('POST /auth/code', { email });
    const code = /\d{6}$/.exec(printed.mock.lastCall![0])![0];
    expect(await server.client().call('POST /auth/code', { email, code })).toMatchObject({
      user: { id: ada.id },
    });
  });

  it('is not set up on any other server without mail', async () => {
    for (const exposed of [
      { HOST: '0.0.0.0' },
      { TRUST_PROXY: '1' },
      { PUBLIC_URL: 'https://team.example' },
    ]) {
      expect(createCodeSender({ ...readSettings({}), ...exposed })).toBeNull();
    }
    const server = await startServer({ env: { TRUST_PROXY: '1', PUBLIC_URL: 'https://team.example' } });
    const asked = await server
      .client()
      .attempt('POST /auth/code', { email }, { 'x-forwarded-proto': 'https' });
    expect(refusal(asked)).toEqual([409, 'not_set_up']);
  });
});

describe('an unproven account', () => {
  it('opens to a mailed code only with its password, and is then proven', async () => {
    const { server, visitor, requestCode } = await startMailingServer();
    const ada = await plantAccount(server, email);
    const code = await requestCode(email);
    const tryWith = (password?: string) => visitor.attempt('POST /auth/code', { email, code, password });
    expect(refusal(await tryWith())).toEqual([401, 'password_needed']);
    expect(refusal(await tryWith('not the password'))).toEqual([401, 'wrong_password']);
    expect((await tryWith(PASSWORD)).body.user.id).toBe(ada.id);
    expect((await visitor.attempt('POST /auth/code', { email, code: await requestCode(email) })).status).toBe(
      200,
    );
  });

  it('opens from a device that is signed in to it, and from nobody else’s', async () => {
    const { server, requestCode } = await startMailingServer();
    const [ada, eve] = [await plantAccount(server, email), await plantAccount(server, 'eve@example.com')];
    const code = await requestCode(email);
    expect((await eve.attempt('POST /auth/code', { email, code })).status).toBe(401);
    expect((await ada.attempt('POST /auth/code', { email, code })).status).toBe(200);
  });

  it('is proven from Settings, where a wrong code leaves the device signed in', async () => {
    const { server, requestCode } = await startMailingServer();
    const ada = await plantAccount(server, email);
    const code = await requestCode(email);
    expect(refusal(await ada.attempt('POST /auth/prove', { code: otherCode(code) }))).toEqual([
      403,
      'wrong_code',
    ]);
    await ada.call('POST /auth/prove', { code });
    expect((await ada.call('GET /auth/account')).emailProven).toBe(true);
  });
});
