import * as z from 'zod';
import { route, type Route } from '../../api/route';
import { providerLabels, type ProviderName } from '../../rules/signIn';
import {
  codeRequest,
  loginRequest,
  providerRequest,
  signInAnswerSchema,
  signInWaysSchema,
  type SignInAnswer,
} from '../../schemas/accounts';
import { nothing } from '../../schemas/fields';
import { signInWithCode, signInWithPassword } from './emailSignIn';
import { issuePass } from './passes';
import { signInWithProvider } from './providerSignIn';

const signsIn = {
  access: 'public',
  output: signInAnswerSchema,
  statusFor: (answer: SignInAnswer) => ('token' in answer ? 200 : 202),
} as const;

function providerRoute(provider: ProviderName): Route<'public', typeof providerRequest, SignInAnswer> {
  return {
    ...signsIn,
    summary: `Sign in with an ID token from ${providerLabels[provider]}, or the relay’s ticket. 202 asks for a mailed code.`,
    input: providerRequest,
    run: (context, request) => signInWithProvider(context, provider, request),
  };
}

export const signInRoutes = {
  'GET /auth/ways': route({
    summary: 'Which ways to sign in are set up, beside a password',
    access: 'public',
    input: nothing,
    output: signInWaysSchema,
    async run({ ports }) {
      const { codes, providers } = ports.signIn;
      return {
        codes: codes?.by ?? null,
        google: Boolean(providers.google?.relay),
        apple: Boolean(providers.apple?.relay),
      };
    },
  }),

  'POST /auth/login': route({
    ...signsIn,
    summary: 'Sign in with a password. A new address makes an account; 202 asks for its mailed code first.',
    input: loginRequest,
    run: signInWithPassword,
  }),

  'POST /auth/code': route({
    ...signsIn,
    summary: 'Send a magic code (202), or sign in with it',
    input: codeRequest,
    run: signInWithCode,
  }),

  'POST /auth/nonce': route({
    summary: 'A nonce that works once, for a client that fetches a provider’s ID token itself',
    access: 'public',
    input: nothing,
    output: z.object({ nonce: z.string() }),
    run: async (context) => ({ nonce: await issuePass(context, 'nonce', true) }),
  }),

  'POST /auth/google': providerRoute('google'),
  'POST /auth/apple': providerRoute('apple'),
};
