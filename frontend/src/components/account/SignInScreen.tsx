import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Divider, ListRow, Notice } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useLinkFromAddress } from '@/hooks/useLinkFromAddress';
import { useSignIn } from '@/hooks/useSignIn';
import { links } from '@/lib/links';
import { beginDemo } from '@/lib/session';
import { useAccount } from '@/store/account';
import { ChallengeForm } from './ChallengeForm';
import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';
import { ServerForm } from './ServerForm';
import { WelcomeFrame } from './WelcomeFrame';

function DemoOffer(): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, problem } = useAction();
  return (
    <Column>
      {problem && <Notice tone="danger" text={problem} />}
      <Button icon="play" title={t('account.demo')} isBusy={isBusy} onPress={() => run(beginDemo)} />
    </Column>
  );
}

function SignInSteps({
  serverUrl,
  onChangeServer,
}: {
  serverUrl: string;
  onChangeServer(): void;
}): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn(serverUrl);
  const { challenge } = signIn;
  return (
    <>
      {challenge && <ChallengeForm signIn={signIn} challenge={challenge} />}
      {/* Hidden, not removed, so that going back finds what was typed. */}
      <Column gap="lg" style={challenge && styles.hidden}>
        {serverUrl !== '' && (
          <ListRow
            icon="server"
            title={serverUrl}
            subtitle={t('account.server.change')}
            onPress={onChangeServer}
          />
        )}
        <EmailForm signIn={signIn} />
        <Divider />
        <ProviderButtons signIn={signIn} />
        <DemoOffer />
      </Column>
    </>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace, returnTo, serverUrl, hasExpired } = useAccount();
  const [isChangingServer, setChangingServer] = useState(false);
  useLinkFromAddress();
  if (workspace) return <Redirect href={returnTo ?? links.today} />;
  return (
    <WelcomeFrame icon="speedometer" title={t('common.appName')} subtitle={t('account.tagline')}>
      {hasExpired && <Notice tone="warning" text={t('account.expired')} />}
      {serverUrl === null || isChangingServer ? (
        <>
          <ServerForm current={serverUrl} onChosen={() => setChangingServer(false)} />
          <Divider />
          <DemoOffer />
        </>
      ) : (
        <SignInSteps serverUrl={serverUrl} onChangeServer={() => setChangingServer(true)} />
      )}
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
