import { loginRequest } from '@cockpit/core/schemas/accounts';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmitButton, TextField } from '@/components/form';
import { Button, Screen } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { links } from '@/lib/links';
import { beginDemo, beginSession, signedOutApi } from '@/lib/session';
import { useAccount } from '@/store/account';

export function SignInScreen(): ReactElement {
  const { workspace, returnTo } = useAccount();
  const form = useEditForm({
    schema: loginRequest,
    defaults: { email: '', password: '' },
    async save(values) {
      const answer = await signedOutApi('').request('POST /auth/login', values);
      if ('token' in answer) await beginSession('', answer);
    },
  });
  if (workspace) return <Redirect href={returnTo ?? links.today} />;
  return (
    <Screen title="Sign in">
      <TextField form={form} name="email" label="E-mail" />
      <TextField form={form} name="password" label="Password" secureTextEntry />
      <SubmitButton form={form} submitLabel="Sign in" />
      <Button look="ghost" title="Try the demo" onPress={beginDemo} />
    </Screen>
  );
}
