import type { PublicContext } from '../../api/context';
import { ApiError, invalid } from '../../api/errors';
import type { IdentityProvider } from '../../ports/signIn';
import { providerLabels, providerVouches, type ProviderName } from '../../rules/signIn';
import { userSchema, type ProviderRequest, type SignInAnswer, type UserRecord } from '../../schemas/accounts';
import { emailAddress } from '../../schemas/fields';
import { mailsCodes, redeemCode, sendCode } from './codes';
import { findPass, type Pass, type ProviderProfile } from './passes';
import { accountAt, checkHoldsAccount, createAccount, issueToken, notSetUp } from './signIn';

export function providerNotSetUp(name: ProviderName): ApiError {
  return notSetUp(`${providerLabels[name]} sign-in is not set up on this server`);
}

function refusedBy(name: ProviderName): ApiError {
  return new ApiError(
    401,
    'provider_refused',
    `${providerLabels[name]} sign-in didn’t go through. Try again.`,
  );
}

export function usableName(name: unknown): string | null {
  return userSchema.shape.displayName.safeParse(name).data ?? null;
}

export async function readIdToken(
  name: ProviderName,
  provider: IdentityProvider,
  { idToken, nonce }: { idToken: string; nonce: string },
): Promise<ProviderProfile | null> {
  const claims = await provider.verify(idToken);
  if (claims?.nonce !== nonce) return null;
  const email = emailAddress.safeParse(claims.email).data ?? null;
  return {
    provider: name,
    subject: claims.sub,
    email,
    vouched: email !== null && providerVouches(name, email, claims),
    displayName: usableName(claims.name),
    refreshToken: null,
  };
}

async function presentedPass(
  context: PublicContext,
  name: ProviderName,
  { idToken, nonce, ticket, verifier }: ProviderRequest,
): Promise<Pass<ProviderProfile> | null> {
  const provider = context.ports.signIn.providers[name];
  if (!provider) throw providerNotSetUp(name);
  if (idToken && nonce) {
    const pass = await findPass(context, 'nonce', nonce);
    const profile = pass && (await readIdToken(name, provider, { idToken, nonce }));
    return profile && { ...pass, content: profile };
  }
  if (!ticket || !verifier) throw invalid(undefined, 'Send idToken and nonce, or ticket and verifier');
  const pass = await findPass(context, 'ticket', ticket);
  // A digest here is SHA-256 in base64url, which is PKCE's S256.
  if (pass?.content.challenge !== context.ports.secrets.digest(verifier)) return null;
  return pass.content.profile.provider === name ? { ...pass, content: pass.content.profile } : null;
}

/** The account that a provider's new identity opens, or null when a mailed code has to come first. */
async function accountToLink(
  context: PublicContext,
  { provider, vouched, displayName }: ProviderProfile,
  { email, code, password }: ProviderRequest & { email: string },
): Promise<UserRecord | null> {
  const known = await accountAt(context, email);
  const needsCode = !vouched && mailsCodes(context);
  const emailProven = vouched || needsCode;
  const alsoCheck = async (): Promise<void> => {
    if (known && !(known.emailProven && emailProven)) await checkHoldsAccount(context, known, password);
  };
  if (!needsCode) await alsoCheck();
  else if (code) await redeemCode(context, { email, code }, { alsoCheck });
  else return null;

  if (!known) return createAccount(context, { email, emailProven, displayName, authProvider: provider });
  return context.global.users.update(known, { emailProven: known.emailProven || emailProven });
}

/** The nonce or ticket stays usable while the sign-in waits for a code or a password. */
export async function signInWithProvider(
  context: PublicContext,
  provider: ProviderName,
  request: ProviderRequest,
): Promise<SignInAnswer> {
  const { identities, users } = context.global;
  const pass = await presentedPass(context, provider, request);
  if (!pass) throw refusedBy(provider);
  const { subject, email, refreshToken } = pass.content;
  const identityId = `${provider} ${subject}`;
  const identity = await identities.get(identityId);

  let user = identity && (await users.get(identity.userId));
  if (!user) {
    if (!email) throw invalid(undefined, `${providerLabels[provider]} didn’t share an e-mail address`);
    user = await accountToLink(context, pass.content, { ...request, email });
    if (!user) return sendCode(context, email);
  }

  if (!(await pass.spend())) throw refusedBy(provider);
  if (!identity) await identities.insert({ id: identityId, userId: user.id, provider, refreshToken });
  else if (refreshToken) await identities.update(identity, { refreshToken });
  return issueToken(context, user, { passwordless: true });
}
