import type { Clock } from '@cockpit/core/ports/index';
import type { IdClaims, IdentityProvider, ProviderRelay } from '@cockpit/core/ports/signIn';
import type { JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { unreachable } from './unreachable';

const PATIENCE_MS = 8_000;
const CLOCK_DRIFT_SECONDS = 30;

export interface OpenIdClient {
  label: string;
  issuer: string;
  /** Other spellings of the issuer that its tokens may carry. */
  issuerAliases: string[];
  /** Every audience that is ours. The relay signs in as the first. */
  clientIds: [string, ...string[]];
  clientSecret: (() => Promise<string>) | null;
  authorizationParameters: Record<string, string>;
}

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
  revocation_endpoint: z.url(),
});
type Discovery = z.infer<typeof discoverySchema> & { keys: JWTVerifyGetKey };

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

async function discover(issuer: string): Promise<Discovery> {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  const endpoints = discoverySchema.parse(await response.json());
  const { createRemoteJWKSet } = await import('jose');
  return { ...endpoints, keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
}

function createRelay(
  { clientIds: [clientId], authorizationParameters }: OpenIdClient,
  clientSecret: () => Promise<string>,
  discovered: () => Promise<Discovery>,
): ProviderRelay {
  const post = async (url: string, fields: Record<string, string>): Promise<Response> =>
    fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: await clientSecret(), ...fields }),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });

  return {
    async authorizationUrl({ callbackUrl, state, nonce }) {
      const query = { response_type: 'code', client_id: clientId, redirect_uri: callbackUrl, state, nonce };
      const search = new URLSearchParams({ ...authorizationParameters, ...query }).toString();
      // Apple wants the spaces between scopes as %20.
      return `${(await discovered()).authorization_endpoint}?${search.replaceAll('+', '%20')}`;
    },
    async exchange(code, callbackUrl) {
      const fields = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const response = await post((await discovered()).token_endpoint, fields);
      if (!response.ok)
        throw new Error(`The token endpoint answered ${response.status}: ${await response.text()}`);
      const tokens = tokensSchema.parse(await response.json());
      return { idToken: tokens.id_token, refreshToken: tokens.refresh_token ?? null };
    },
    async revoke(token) {
      await post((await discovered()).revocation_endpoint, { token, token_type_hint: 'refresh_token' });
    },
  };
}

/** Nothing is fetched or loaded until the first person signs in with this provider. */
export function createOpenIdProvider(client: OpenIdClient, clock: Clock): IdentityProvider {
  const failed = unreachable(`The server couldn’t reach ${client.label}. Try again.`);
  let discovery: Discovery | undefined;
  const discovered = async (): Promise<Discovery> =>
    (discovery ??= await discover(client.issuer).catch(failed));

  return {
    relay: client.clientSecret && createRelay(client, client.clientSecret, discovered),
    async verify(idToken) {
      const [{ keys }, { jwtVerify, errors }] = await Promise.all([discovered(), import('jose')]);
      try {
        const { payload } = await jwtVerify<IdClaims>(idToken, keys, {
          algorithms: ['RS256'],
          issuer: [client.issuer, ...client.issuerAliases],
          audience: client.clientIds,
          requiredClaims: ['sub', 'exp', 'nonce'],
          currentDate: clock.now(),
          clockTolerance: CLOCK_DRIFT_SECONDS,
        });
        return payload;
      } catch (error) {
        const isBadToken = error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout);
        return isBadToken ? null : failed(error);
      }
    },
  };
}
