import { ApiError } from '@cockpit/core/api/errors';
import type { SignedIn, SignInAnswer, SignInWays } from '@cockpit/core/schemas/accounts';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { createApi, type Api } from '@/lib/api';
import { t } from '@/lib/i18n';
import { beginSession, signedOutApi } from '@/lib/session';
import { sendOwedLogouts } from '@/lib/session/owedLogouts';
import { showSnack } from '@/store/snackbar';

export interface Proofs {
  code?: string;
  password?: string;
}

/** One way of signing in. Sending it again with no code asks for a new one. */
export interface SignInRequest {
  purpose: 'signIn' | 'newAccount' | 'newPassword';
  send(api: Api, proofs: Proofs): Promise<SignInAnswer>;
}

/** A sign-in for which the server wants more. */
export interface PendingSignIn extends SignInRequest {
  codeSentTo?: string;
  /** The server's reason for wanting the account's password. */
  passwordReason?: string;
}

export interface SignIn {
  serverUrl: string;
  /** Unknown until the server has answered. */
  ways: SignInWays | undefined;
  challenge: PendingSignIn | null;
  attempt(request: PendingSignIn, answers?: Proofs & { newPassword?: string }): Promise<void>;
  cancel(): void;
}

/** The code is used up by now, so a failure here must not undo the sign-in. */
async function setNewPassword(serverUrl: string, { token, user }: SignedIn, password: string): Promise<void> {
  try {
    await createApi({ serverUrl, token, userId: user.id }).request('POST /auth/password', { password });
    showSnack({ message: t('settings.password.saved') });
  } catch {
    showSnack({ message: t('account.passwordNotSaved'), isProblem: true });
  }
}

export function useSignIn(serverUrl: string): SignIn {
  const [challenge, setChallenge] = useState<PendingSignIn | null>(null);
  const { data: ways } = useQuery({
    queryKey: ['GET /auth/ways', { serverUrl }],
    queryFn: () => signedOutApi(serverUrl).request('GET /auth/ways', {}),
    networkMode: 'always',
    staleTime: 0,
    retry: false,
  });

  const attempt = useCallback<SignIn['attempt']>(
    async (request, { newPassword, ...proofs } = {}) => {
      await sendOwedLogouts(serverUrl);
      try {
        const answer = await request.send(signedOutApi(serverUrl), proofs);
        if ('codeSentTo' in answer) return setChallenge({ ...request, ...answer });
        if (newPassword) await setNewPassword(serverUrl, answer, newPassword);
        await beginSession(serverUrl, answer);
      } catch (error) {
        if (!(error instanceof ApiError) || error.code !== 'password_needed') throw error;
        setChallenge({ ...request, passwordReason: error.message });
      }
    },
    [serverUrl],
  );

  return { serverUrl, ways, challenge, attempt, cancel: () => setChallenge(null) };
}
