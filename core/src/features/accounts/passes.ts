import type { PublicContext } from '../../api/context';
import { MINUTE_MS, shiftInstant } from '../../rules/dates';
import { SECRET_MINUTES, type ProviderName } from '../../rules/signIn';

/** Who a provider says someone is. */
export interface ProviderProfile {
  provider: ProviderName;
  subject: string;
  email: string | null;
  /** Whether the provider answers for that mailbox. */
  vouched: boolean;
  displayName: string | null;
  refreshToken: string | null;
}

export interface RelayStart {
  provider: ProviderName;
  callbackUrl: string;
  returnUrl: string;
  appState: string;
  challenge: string;
}

interface PassContents {
  nonce: true;
  state: RelayStart & { nonce: string };
  ticket: { profile: ProviderProfile; challenge: string };
}

export interface Pass<Content> {
  content: Content;
  /** True for the one request that used it up. */
  spend(): Promise<boolean>;
}

/** Makes a short-lived secret that works once and stands for `content`. */
export async function issuePass<Kind extends keyof PassContents>(
  { global, ports: { secrets }, now }: PublicContext,
  kind: Kind,
  content: PassContents[Kind],
): Promise<string> {
  const secret = secrets.token();
  await global.signInPasses.insert({
    id: secrets.digest(`${kind} ${secret}`),
    content: JSON.stringify(content),
    expiresAt: shiftInstant(now, SECRET_MINUTES * MINUTE_MS),
  });
  return secret;
}

export async function findPass<Kind extends keyof PassContents>(
  { global: { signInPasses }, ports, now }: PublicContext,
  kind: Kind,
  secret: string,
): Promise<Pass<PassContents[Kind]> | null> {
  const id = ports.secrets.digest(`${kind} ${secret}`);
  const pass = await signInPasses.first({ where: { id, expiresAt: { gt: now } } });
  return (
    pass && { content: JSON.parse(pass.content), spend: async () => (await signInPasses.remove({ id })) > 0 }
  );
}
