import { proofRequest } from '@cockpit/core/schemas/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/account/SecretFields';
import { FormSheet } from '@/components/form';
import { changeSecurity } from '@/hooks/useAccountSecurity';
import { useEditForm } from '@/hooks/useEditForm';
import { wrappable } from '@/lib/wrappable';

export function ProveAddressSheet({ email, onClose }: { email: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: proofRequest,
    defaults: { code: '' },
    save: (proof) => changeSecurity('POST /auth/prove', proof).then(onClose),
  });
  return (
    <FormSheet
      title={t('settings.prove.title')}
      subtitle={t('account.codeSent.mail', { email: wrappable(email) })}
      form={form}
      submitLabel={t('settings.prove.confirm')}
      onClose={onClose}
    >
      <CodeField form={form} name="code" label={t('account.code')} />
    </FormSheet>
  );
}
