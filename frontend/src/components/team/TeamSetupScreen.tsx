import { profileRequest, type User } from '@cockpit/core/schemas/accounts';
import { joinTeamRequest, newTeamRequest } from '@cockpit/core/schemas/teams';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { codeStyles } from '@/components/account/SecretFields';
import { SignInGate } from '@/components/account/SignInGate';
import { SignOutButton } from '@/components/account/SignOutButton';
import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { SubmitButton, submitOnEnter, TextField } from '@/components/form';
import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { Column, Divider, Loaded, Segments, Text } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useLinkFromAddress } from '@/hooks/useLinkFromAddress';
import { useMeRead } from '@/hooks/useMe';
import { changeMembership } from '@/hooks/useTeamEdits';
import { useWorkspace } from '@/hooks/useWorkspace';
import { links } from '@/lib/links';
import { deviceTimeZone } from '@/lib/locale';
import { wrappable } from '@/lib/wrappable';
import { useAccount } from '@/store/account';

const schemas = {
  create: profileRequest.extend({ name: newTeamRequest.shape.name, inviteCode: z.string() }),
  join: profileRequest.extend({ name: z.string(), ...joinTeamRequest.shape }),
};
type Mode = keyof typeof schemas;

function TeamForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const [mode, setMode] = useState<Mode>(invite ? 'join' : 'create');
  const form = useEditForm({
    schema: schemas[mode],
    defaults: { displayName: user.displayName, name: '', inviteCode: invite ?? '' },
    async save({ displayName, name, inviteCode }) {
      if (displayName !== user.displayName) await api.request('PATCH /me', { displayName });
      if (mode === 'join') await changeMembership('POST /teams/join', { inviteCode });
      else await changeMembership('POST /teams', { name, timeZone: deviceTimeZone() });
    },
  });

  return (
    <Column gap="lg" {...submitOnEnter(form)}>
      <Segments<Mode>
        label={t('team.setup.choice')}
        options={[
          { value: 'create', label: t('team.setup.create'), icon: 'add-circle' },
          { value: 'join', label: t('team.setup.join'), icon: 'enter' },
        ]}
        value={mode}
        onChange={(next) => {
          form.clearErrors();
          setMode(next);
        }}
      />
      <TextField form={form} name="displayName" label={t('team.yourName')} autoComplete="name" />
      {mode === 'create' ? (
        <TextField
          key="name"
          form={form}
          name="name"
          label={t('team.name')}
          hint={t('team.setup.nameHint')}
          onSubmitEditing={form.submit}
        />
      ) : (
        <TextField
          key="inviteCode"
          form={form}
          name="inviteCode"
          label={t('team.invite.code')}
          hint={t('team.setup.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          onSubmitEditing={form.submit}
          style={codeStyles.code}
        />
      )}
      <SubmitButton form={form} submitLabel={t(`team.setup.submit.${mode}`)} />
    </Column>
  );
}

/** The link that waits for a team. It rides in the address too, so that it outlives a reload. */
function usePendingLink(isWaiting: boolean): string | null {
  const inAddress = useLinkFromAddress();
  const [noted] = useState(useAccount.getState().returnTo);
  const link = inAddress ?? (noted?.startsWith(links.teamSetup) ? null : noted);
  useEffect(() => {
    if (isWaiting && link && !inAddress) router.setParams({ next: link });
  }, [isWaiting, link, inAddress]);
  return link;
}

function TeamSetup(): ReactElement {
  const { t } = useTranslation();
  const read = useMeRead();
  const link = usePendingLink(read.data?.team === null);
  if (read.data?.team) return <Redirect href={link ?? links.today} />;
  return (
    <WelcomeFrame icon="people" title={t('team.setup.title')} subtitle={t('team.setup.subtitle')}>
      <Loaded read={read}>{({ user }) => <TeamForm user={user} />}</Loaded>
      <Divider />
      <Column>
        {read.data && (
          <Text variant="meta" centered>
            {t('team.setup.signedInAs', { email: wrappable(read.data.user.email) })}
          </Text>
        )}
        <SignOutButton />
        <DeleteAccountButton look="quiet" />
      </Column>
    </WelcomeFrame>
  );
}

export function TeamSetupScreen(): ReactElement {
  return (
    <SignInGate>
      <TeamSetup />
    </SignInGate>
  );
}
