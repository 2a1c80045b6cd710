import { limits } from '@cockpit/core/rules/limits';
import { SECRET_MINUTES, tryLimits } from '@cockpit/core/rules/signIn';
import { codeField, passwordField } from '@cockpit/core/schemas/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { SubmitButton } from '@/components/form';
import { Button, Column, Notice } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useEditForm } from '@/hooks/useEditForm';
import type { PendingSignIn, SignIn } from '@/hooks/useSignIn';
import { wrappable } from '@/lib/wrappable';
import { showSnack } from '@/store/snackbar';
import { CodeField, PasswordField } from './SecretFields';

const unasked = z.string().transform(() => undefined);

export function ChallengeForm({
  signIn,
  challenge,
}: {
  signIn: SignIn;
  challenge: PendingSignIn;
}): ReactElement {
  const { t } = useTranslation();
  const { purpose, codeSentTo: email, passwordReason } = challenge;
  const resending = useAction();
  const form = useEditForm({
    schema: z.object({
      code: email ? codeField : unasked,
      password: passwordReason ? passwordField : unasked,
      newPassword: purpose === 'newPassword' ? passwordField : unasked,
    }),
    defaults: { code: '', password: '', newPassword: '' },
    save: (answers) => signIn.attempt(challenge, answers),
  });

  async function resend(): Promise<void> {
    await signIn.attempt(challenge);
    form.resetField('code');
    showSnack({ message: t('account.codeResent') });
  }

  return (
    <Column gap="lg">
      {email && (
        <>
          {purpose === 'newAccount' && <Notice icon="person-add" text={t('account.newAddress')} />}
          <Notice
            icon="mail"
            text={t(`account.codeSent.${signIn.ways?.codes ?? 'mail'}`, { email: wrappable(email) })}
          />
          <CodeField
            form={form}
            name="code"
            label={t('account.code')}
            hint={t('account.codeHint', { minutes: SECRET_MINUTES, tries: tryLimits.triesOfCode.max })}
          />
        </>
      )}
      {passwordReason && (
        <>
          <Notice tone="warning" text={passwordReason} />
          <PasswordField form={form} name="password" label={t('settings.password.current')} />
        </>
      )}
      {purpose === 'newPassword' && (
        <PasswordField
          isNew
          form={form}
          name="newPassword"
          label={t('settings.password.new')}
          hint={t('settings.password.hint', { min: limits.password.min })}
        />
      )}
      <SubmitButton form={form} submitLabel={t(`account.finish.${purpose}`)} />
      {resending.problem && <Notice tone="danger" text={resending.problem} />}
      {email && (
        <Button
          look="ghost"
          title={t('account.resend')}
          isBusy={resending.isBusy}
          onPress={() => resending.run(resend)}
        />
      )}
      <Button look="quiet" icon="arrow-back" title={t('common.back')} onPress={signIn.cancel} />
    </Column>
  );
}
