import { providerLabels, providerNames, type ProviderName } from '@cockpit/core/rules/signIn';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Spinner } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { SignIn } from '@/hooks/useSignIn';
import { ExplainedError } from '@/lib/problems';
import { signedOutApi } from '@/lib/session';
import { openProvider, takeProviderAttempt } from '@/services/providerSignIn';
import { useAccount } from '@/store/account';

export function ProviderButtons({ signIn: { serverUrl, ways, attempt } }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, problem } = useAction();
  const {
    state,
    code: ticket,
    error,
  } = useLocalSearchParams<{ state?: string; code?: string; error?: string }>();

  async function start(provider: ProviderName): Promise<void> {
    // Asking again keeps an unreachable server from showing as the browser's error page.
    if (!(await signedOutApi(serverUrl).request('GET /auth/ways', {}))[provider]) {
      throw new ExplainedError(t('account.provider.askOperator', { name: providerLabels[provider] }));
    }
    const answer = await openProvider(serverUrl, { provider, returnTo: useAccount.getState().returnTo });
    if (answer) router.setParams(answer);
  }

  useEffect(() => {
    async function finish(answeredState: string): Promise<void> {
      const asked = await takeProviderAttempt(answeredState);
      if (!asked) return;
      const { provider, verifier, returnTo } = asked;
      useAccount.setState({ returnTo });
      if (error === 'access_denied') return;
      if (!ticket) throw new ExplainedError(t('account.provider.failed', { name: providerLabels[provider] }));
      await attempt({
        purpose: 'signIn',
        send: (api, proofs) => api.request(`POST /auth/${provider}`, { ticket, verifier, ...proofs }),
      });
    }
    if (state) void run(() => finish(state));
  }, [state, ticket, error, attempt, run, t]);

  if (isBusy) return <Spinner />;
  return (
    <Column>
      {problem && <Notice tone="danger" text={problem} />}
      {providerNames.map((provider) => {
        const isOff = ways?.[provider] === false;
        return (
          <Button
            key={provider}
            look="ghost"
            icon={provider === 'apple' ? 'logo-apple' : 'logo-google'}
            title={t(isOff ? 'account.provider.notSetUp' : 'account.provider.start', {
              name: providerLabels[provider],
            })}
            onPress={() => run(() => start(provider))}
          />
        );
      })}
    </Column>
  );
}
