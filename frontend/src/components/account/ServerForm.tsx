import { readServerAddress } from '@cockpit/core/rules/serverAddress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { SubmitButton, TextField } from '@/components/form';
import { Column } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { t as translate } from '@/lib/i18n';
import { chooseServer, signedOutApi } from '@/lib/session';
import { verbatim } from './SecretFields';

const schema = z.object({
  address: z.string().transform((typed, context) => {
    const address = readServerAddress(typed);
    if ('origin' in address) return address.origin;
    context.addIssue(translate(`account.server.${address.problem}`));
    return z.NEVER;
  }),
});

/** A phone's first step. The web build always talks to the server that it came from. */
export function ServerForm({
  current,
  onChosen,
}: {
  current: string | null;
  onChosen(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema,
    defaults: { address: current ?? '' },
    async save({ address }) {
      await signedOutApi(address).request('GET /auth/ways', {});
      await chooseServer(address);
      onChosen();
    },
  });
  return (
    <Column gap="lg">
      <TextField
        {...verbatim}
        form={form}
        name="address"
        label={t('account.server.label')}
        hint={t('account.server.hint')}
        placeholder={t('account.server.example')}
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t('account.server.connect')} />
    </Column>
  );
}
