import { limits } from '@cockpit/core/rules/limits';
import { loginRequest } from '@cockpit/core/schemas/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { SubmitButton, TextField } from '@/components/form';
import { Button, Column, Notice, Segments, Text } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import type { SignIn } from '@/hooks/useSignIn';
import { PasswordField, verbatim } from './SecretFields';

type Mode = 'password' | 'code' | 'forgotten';

const withPassword = loginRequest.pick({ email: true, password: true });
const addressAlone = withPassword.extend({ password: z.string() });

export function EmailForm({ signIn: { ways, attempt } }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<Mode>('password');
  const form = useEditForm({
    schema: mode === 'password' ? withPassword : addressAlone,
    defaults: { email: '', password: '' },
    save: ({ email, password }) =>
      attempt(
        mode === 'password'
          ? {
              purpose: 'newAccount',
              send: (api, { code }) => api.request('POST /auth/login', { email, password, code }),
            }
          : {
              purpose: mode === 'code' ? 'signIn' : 'newPassword',
              send: (api, proofs) => api.request('POST /auth/code', { email, ...proofs }),
            },
      ),
  });
  const switchTo = (next: Mode): void => {
    form.clearErrors();
    setMode(next);
  };

  return (
    <Column gap="lg">
      <Segments<Mode>
        label={t('account.ways')}
        options={[
          { value: 'password', label: t('account.password'), icon: 'key' },
          { value: 'code', label: t('account.magicCode'), icon: 'sparkles' },
        ]}
        value={mode === 'password' ? mode : 'code'}
        onChange={switchTo}
      />
      <TextField
        {...verbatim}
        form={form}
        name="email"
        label={t('account.email')}
        placeholder={t('account.emailExample')}
        inputMode="email"
        autoComplete="email"
        returnKeyType={mode === 'password' ? 'next' : 'go'}
        onSubmitEditing={mode === 'password' ? () => form.setFocus('password') : form.submit}
      />
      {mode === 'password' ? (
        <>
          <PasswordField
            form={form}
            name="password"
            label={t('account.password')}
            hint={t('account.passwordHint', { min: limits.password.min })}
          />
          <Column gap="xs">
            <SubmitButton form={form} submitLabel={t('account.signIn')} />
            <Button look="quiet" title={t('account.forgotten')} onPress={() => switchTo('forgotten')} />
          </Column>
        </>
      ) : ways?.codes === null ? (
        <Notice text={t(`account.noCodes.${mode}`)} />
      ) : (
        <>
          <Text color="muted">{t(`account.codeIntro.${mode}`)}</Text>
          <SubmitButton form={form} submitLabel={t('account.sendCode')} />
        </>
      )}
    </Column>
  );
}
