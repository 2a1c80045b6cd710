import type { Clock } from '@cockpit/core/ports/index';
import type { SignInPorts } from '@cockpit/core/ports/signIn';
import { providerLabels } from '@cockpit/core/rules/signIn';
import type { Settings } from '../../settings';
import { createOpenIdProvider, type OpenIdClient } from './openId';

const APPLE_SECRET_SECONDS = 300;

function clientIdsIn(setting: string | undefined): OpenIdClient['clientIds'] | null {
  const [first, ...others] = setting?.match(/[^,\s]+/g) ?? [];
  return first ? [first, ...others] : null;
}

function googleClient({
  GOOGLE_CLIENT_ID,
  GOOGLE_CLIENT_SECRET,
  GOOGLE_ISSUER,
}: Settings): OpenIdClient | null {
  const clientIds = clientIdsIn(GOOGLE_CLIENT_ID);
  const issuer = GOOGLE_ISSUER ?? 'https://accounts.google.com';
  return (
    clientIds && {
      label: providerLabels.google,
      issuer,
      issuerAliases: [issuer.replace(/^https?:\/\//, '')],
      clientIds,
      clientSecret: GOOGLE_CLIENT_SECRET ? async () => GOOGLE_CLIENT_SECRET : null,
      authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
    }
  );
}

function appleClient(settings: Settings, clock: Clock): OpenIdClient | null {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: kid, APPLE_PRIVATE_KEY: privateKey } = settings;
  const clientIds = clientIdsIn(settings.APPLE_CLIENT_ID);
  if (!clientIds) return null;
  const issuer = settings.APPLE_ISSUER ?? 'https://appleid.apple.com';

  const signSecret = async (pem: string): Promise<string> => {
    const { SignJWT, importPKCS8 } = await import('jose');
    const iat = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({ iss: teamId, sub: clientIds[0], aud: issuer, iat, exp: iat + APPLE_SECRET_SECONDS })
      .setProtectedHeader({ alg: 'ES256', kid })
      .sign(await importPKCS8(pem.replaceAll('\\n', '\n').trim(), 'ES256'));
  };
  return {
    label: providerLabels.apple,
    issuer,
    issuerAliases: [],
    clientIds,
    clientSecret: teamId && kid && privateKey ? () => signSecret(privateKey) : null,
    authorizationParameters: { scope: 'name email', response_mode: 'form_post' },
  };
}

export function createProviders(settings: Settings, clock: Clock): SignInPorts['providers'] {
  const [google, apple] = [googleClient(settings), appleClient(settings, clock)].map((client) =>
    client ? createOpenIdProvider(client, clock) : undefined,
  );
  return { google, apple };
}
