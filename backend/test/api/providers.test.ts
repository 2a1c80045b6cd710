import { MINUTE_MS } from '@cockpit/core/rules/dates';
import { hash } from 'node:crypto';
import { APP_RETURN_LINK, type ProviderName } from '@cockpit/core/rules/signIn';
import { jwtVerify } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../support/api';
import { openIdentityProvider } from '../support/identityProvider';
import { PASSWORD } from '../support/server';
import { plantAccount, refusal, startMailingServer } from '../support/signIn';

const verifier = 'v'.repeat(64);
const ada = { sub: 'ada-1', email: 'ada@gmail.com', email_verified: true };
const appRequest = {
  redirect_uri: APP_RETURN_LINK,
  state: 'app-state',
  code_challenge: hash('sha256', verifier, 'base64url'),
  code_challenge_method: 'S256',
};

async function startProvider() {
  const provider = await openIdentityProvider();
  onTestFinished(provider.close);
  return provider;
}

async function startWithProviders() {
  const provider = await startProvider();
  const { server, visitor, mailbox } = await startMailingServer(provider.env);

  /** Plays the browser up to the provider's answer. Apple's is a form post, which the local provider can't send. */
  async function authorize(name: ProviderName, claims: Record<string, unknown>, extraFields = {}) {
    provider.claims = claims;
    const started = await server.app.inject({ url: `/api/auth/${name}/start`, query: appRequest });
    const page = new URL(started.headers.location!);
    const answer = new URL((await fetch(page, { redirect: 'manual' })).headers.get('location')!);
    const fields = new URLSearchParams({ ...Object.fromEntries(answer.searchParams), ...extraFields });
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const callBack = () =>
      name === 'apple'
        ? server.app.inject({ method: 'POST', url: answer.pathname, payload: `${fields}`, headers })
        : server.app.inject({ url: `${answer.pathname}?${fields}` });
    const link = new URL((await callBack()).headers.location!);
    return { page, link, callBack, ticket: link.searchParams.get('code')! };
  }

  async function withIdToken(name: ProviderName, claims: object, issuer = provider) {
    const { nonce } = await visitor.call('POST /auth/nonce');
    const aud = name === 'google' ? 'google-ios' : 'apple-service';
    const idToken = await issuer.idToken({ iss: provider.issuer, aud, nonce, ...claims });
    return (proofs = {}, sender = visitor) =>
      sender.attempt(`POST /auth/${name}`, { idToken, nonce, ...proofs });
  }
  return { provider, server, visitor, mailbox, authorize, withIdToken };
}

describe('the relay', () => {
  it('signs in with Google, by a ticket that works once and only with the app’s verifier', async () => {
    const { visitor, authorize, provider } = await startWithProviders();
    expect(await visitor.call('GET /auth/ways')).toEqual({ codes: 'mail', google: true, apple: true });
    const { link, ticket, callBack } = await authorize('google', { ...ada, name: 'Ada King' });
    expect(link.href).toBe(`${APP_RETURN_LINK}?state=app-state&code=${ticket}`);
    expect(provider.exchanges[0]!.request).toMatchObject({
      client_id: 'google-web',
      client_secret: 'google-secret',
    });
    expect((await callBack()).statusCode).toBe(422);

    expect((await visitor.attempt('POST /auth/google', { ticket, verifier: 'another' })).status).toBe(401);
    expect((await visitor.attempt('POST /auth/apple', { ticket, verifier })).status).toBe(401);
    expect(await visitor.call('POST /auth/google', { ticket, verifier })).toMatchObject({
      user: { email: ada.email, displayName: 'Ada King', authProvider: 'google' },
    });
    expect((await visitor.attempt('POST /auth/google', { ticket, verifier })).status).toBe(401);
  });

  it('signs in with Apple, takes only the name from its form, and revokes its token on deletion', async () => {
    const { server, visitor, authorize, provider } = await startWithProviders();
    const user = JSON.stringify({
      name: { firstName: 'Ada', lastName: 'King' },
      email: 'victim@example.com',
    });
    const claims = { sub: 'ada-2', email: 'x1@privaterelay.appleid.com', email_verified: 'true' };
    const { page, ticket } = await authorize('apple', claims, { user });
    expect(page.search).toContain('scope=name%20email&response_mode=form_post');

    const { request, answer } = provider.exchanges[0]!;
    const secret = await jwtVerify(request.client_secret!, provider.applePublicKey, {
      currentDate: server.clock.now(),
    });
    expect(secret).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456', sub: 'apple-service', aud: provider.issuer },
    });

    const { body } = await visitor.attempt('POST /auth/apple', { ticket, verifier });
    expect(body.user).toMatchObject({ email: claims.email, displayName: 'Ada King', authProvider: 'apple' });
    await server.client(body.token).call('POST /auth/delete-account');
    expect((await provider.revocations[0])!.get('token')).toBe(answer.refresh_token);
  });

  it('returns only to the app, and tells it of a cancellation or a token for another sign-in', async () => {
    const { server, authorize } = await startWithProviders();
    const query = { ...appRequest, redirect_uri: 'https://elsewhere.example/sign-in' };
    expect((await server.app.inject({ url: '/api/auth/google/start', query })).statusCode).toBe(422);

    const cancelled = await authorize('apple', ada, { code: '', error: 'user_cancelled_authorize' });
    expect(cancelled.link.search).toBe('?state=app-state&error=access_denied');
    const replayed = await authorize('google', { ...ada, nonce: 'of another sign-in' });
    expect(replayed.link.search).toBe('?state=app-state&error=server_error');
  });

  it('lets a ticket expire', async () => {
    const { server, visitor, authorize } = await startWithProviders();
    const { ticket } = await authorize('google', ada);
    server.clock.advance(10 * MINUTE_MS);
    expect((await visitor.attempt('POST /auth/google', { ticket, verifier })).status).toBe(401);
  });
});

describe('an ID token', () => {
  it('is checked for signature, issuer, audience, expiry and nonce', async () => {
    const { server, visitor, provider, withIdToken } = await startWithProviders();
    const exp = server.clock.now().getTime() / 1000 - 60;
    for (const flaw of [
      { iss: 'https://elsewhere.example' },
      { aud: 'apple-service' },
      { exp },
      { nonce: 'other' },
    ]) {
      const send = await withIdToken('google', { ...ada, ...flaw });
      expect(refusal(await send())).toEqual([401, 'provider_refused']);
    }
    expect((await (await withIdToken('google', ada, await startProvider()))()).status).toBe(401);
    const idToken = await provider.idToken({ ...ada, aud: 'google-web', nonce: 'never issued' });
    expect((await visitor.attempt('POST /auth/google', { idToken, nonce: 'never issued' })).status).toBe(401);
    expect((await visitor.attempt('POST /auth/google', { idToken })).status).toBe(422);

    const send = await withIdToken('google', ada);
    expect([(await send()).status, (await send()).status]).toEqual([200, 401]);
  });

  it('finds its account by subject, after the address has changed', async () => {
    const { withIdToken } = await startWithProviders();
    const first = await (await withIdToken('apple', ada))();
    const second = await (await withIdToken('apple', { sub: ada.sub, email: 'new@example.com' }))();
    expect(second.body.user).toEqual(first.body.user);
  });

  it('opens a proven account when the provider vouches for the address, and otherwise after our code', async () => {
    const { server, mailbox, withIdToken } = await startWithProviders();
    const email = 'ada@example.com';
    const { id } = await plantAccount(server, email, { emailProven: true });
    const hosted = await withIdToken('google', { ...ada, email, hd: 'example.com' });
    expect((await hosted()).body.user.id).toBe(id);

    const unverified = await withIdToken('apple', { ...ada, email, email_verified: 'false' });
    expect((await unverified()).status).toBe(202);
    const notHosted = await withIdToken('google', { ...ada, sub: 'ada-3', email });
    expect(await notHosted()).toMatchObject({ status: 202, body: { codeSentTo: email } });
    expect((await notHosted({ code: mailbox.codeFor(email) })).body.user.id).toBe(id);
  });

  it('opens an unproven account only with its password, or from its device', async () => {
    const { server, withIdToken } = await startWithProviders();
    const { id } = await plantAccount(server, ada.email);
    const send = await withIdToken('google', ada);
    expect(refusal(await send())).toEqual([401, 'password_needed']);
    expect((await send({ password: PASSWORD })).body.user.id).toBe(id);

    const bea = await plantAccount(server, 'bea@gmail.com');
    const sendAsBea = await withIdToken('google', { sub: 'bea-1', email: 'bea@gmail.com' });
    expect((await sendAsBea({}, bea)).body.user.id).toBe(bea.id);
  });
});

it('says when a provider is not set up', async () => {
  const server = await startServer();
  const { status, body } = await server.client().attempt('POST /auth/apple', { idToken: 'a', nonce: 'b' });
  expect([status, body.message]).toEqual([409, 'Apple sign-in is not set up on this server']);
});
