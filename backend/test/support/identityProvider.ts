import { generateKeyPairSync } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { OAuth2Server } from 'oauth2-mock-server';

const FAR_FUTURE = Date.parse('2099-01-01T00:00:00Z') / 1000;

/** A local OpenID provider that plays both Google and Apple. The caller closes it. */
export async function openIdentityProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const issuer = (server.issuer.url = `http://127.0.0.1:${server.address().port}`);
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  // Its tokens are dated by the real clock, and the server under test may have another.
  const dates = { iat: 0, nbf: 0, exp: FAR_FUTURE };
  const provider = {
    /** Who the next tokens are about. */
    claims: {} as Record<string, unknown>,
    exchanges: [] as { request: Record<string, string>; answer: Record<string, string> }[],
    revocations: [] as Promise<URLSearchParams>[],
    applePublicKey: appleKey.publicKey,
    issuer,
    env: {
      GOOGLE_CLIENT_ID: 'google-web,google-ios',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      GOOGLE_ISSUER: issuer,
      APPLE_CLIENT_ID: 'apple-service',
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }) as string,
      APPLE_ISSUER: issuer,
    },
    idToken: (claims: object) =>
      server.issuer.buildToken({ scopesOrTransform: (_, payload) => Object.assign(payload, dates, claims) }),
    close: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, dates, provider.claims));
  server.service.on('beforeResponse', ({ body }, request) =>
    provider.exchanges.push({ request: request.body, answer: body }),
  );
  server.service.on('beforeRevoke', (_, request) =>
    provider.revocations.push(text(request).then((form) => new URLSearchParams(form))),
  );
  return provider;
}
