import type { PublicContext } from '../../api/context';
import type { ProviderName } from '../../rules/signIn';
import { findPass, issuePass, type RelayStart } from './passes';
import { providerNotSetUp, readIdToken, usableName } from './providerSignIn';

/** Remembers the app's request under a state of our own, and answers the provider's page to open. */
export async function startRelay(context: PublicContext, start: RelayStart): Promise<string> {
  const relay = context.ports.signIn.providers[start.provider]?.relay;
  if (!relay) throw providerNotSetUp(start.provider);
  const nonce = context.ports.secrets.token();
  const state = await issuePass(context, 'state', { ...start, nonce });
  return relay.authorizationUrl({ callbackUrl: start.callbackUrl, state, nonce });
}

/** The request that a state stands for. It works once. */
export async function resumeRelay(
  context: PublicContext,
  provider: ProviderName,
  state: string,
): Promise<(RelayStart & { nonce: string }) | null> {
  const pass = await findPass(context, 'state', state);
  return pass?.content.provider === provider && (await pass.spend()) ? pass.content : null;
}

/** Trades the provider's code for a ticket that only the holder of the app's verifier can use. */
export async function ticketFor(
  context: PublicContext,
  { provider: name, callbackUrl, nonce, challenge }: RelayStart & { nonce: string },
  code: string,
  unsignedName: string | undefined,
): Promise<string | null> {
  const provider = context.ports.signIn.providers[name];
  const tokens = await provider?.relay?.exchange(code, callbackUrl);
  const signed =
    provider && tokens && (await readIdToken(name, provider, { idToken: tokens.idToken, nonce }));
  if (!signed) return null;
  const profile = {
    ...signed,
    displayName: signed.displayName ?? usableName(unsignedName),
    refreshToken: tokens.refreshToken,
  };
  return issuePass(context, 'ticket', { profile, challenge });
}
