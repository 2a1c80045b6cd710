import type { PublicContext } from '../../api/context';
import type { CodeRequest, LoginRequest, SignInAnswer } from '../../schemas/accounts';
import { DuplicateRowError } from '../../store/engine';
import { mailsCodes, redeemCode, sendCode } from './codes';
import { accountAt, checkHoldsAccount, checkPassword, createAccount, issueToken } from './signIn';

export async function signInWithPassword(
  context: PublicContext,
  request: LoginRequest,
): Promise<SignInAnswer> {
  const { email, password, code } = request;
  const known = await accountAt(context, email);
  if (known) {
    await checkPassword(context, known, password);
    return issueToken(context, known);
  }

  const emailProven = mailsCodes(context);
  if (emailProven) {
    if (!code) return sendCode(context, email);
    await redeemCode(context, { email, code });
  }
  try {
    const user = await createAccount(context, { email, password, emailProven, authProvider: 'email' });
    return await issueToken(context, user);
  } catch (error) {
    if (error instanceof DuplicateRowError) return signInWithPassword(context, request);
    throw error;
  }
}

/** A code from the terminal opens any account, since whoever reads it there could reset the password too. */
export async function signInWithCode(
  context: PublicContext,
  { email, code, password }: CodeRequest,
): Promise<SignInAnswer> {
  if (!code) return sendCode(context, email);
  const known = await accountAt(context, email);
  const unproven = known && !known.emailProven && mailsCodes(context) ? known : null;
  const alsoCheck = unproven ? () => checkHoldsAccount(context, unproven, password) : undefined;
  await redeemCode(context, { email, code }, { alsoCheck });
  if (unproven) await context.global.users.update(unproven, { emailProven: true });

  const user = known ?? (await createAccount(context, { email, emailProven: true, authProvider: 'email' }));
  return issueToken(context, user, { passwordless: true });
}
