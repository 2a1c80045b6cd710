import { limits } from '@cockpit/core/rules/limits';
import { newPasswordRequest } from '@cockpit/core/schemas/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/account/SecretFields';
import { FormSheet } from '@/components/form';
import { changeSecurity, useAccountSecurity } from '@/hooks/useAccountSecurity';
import { useEditForm } from '@/hooks/useEditForm';
import { showSnack } from '@/store/snackbar';

export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { hasPassword = true, asksForPassword = true } = useAccountSecurity() ?? {};
  const form = useEditForm({
    schema: newPasswordRequest,
    defaults: { currentPassword: '', password: '' },
    async save(passwords) {
      await changeSecurity('POST /auth/password', passwords);
      onClose();
      showSnack({ message: t('settings.password.saved') });
    },
  });
  return (
    <FormSheet
      title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
      subtitle={t('settings.password.effect')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {asksForPassword && (
        <PasswordField form={form} name="currentPassword" label={t('settings.password.current')} />
      )}
      <PasswordField
        isNew
        form={form}
        name="password"
        label={t('settings.password.new')}
        hint={t('settings.password.hint', { min: limits.password.min })}
      />
    </FormSheet>
  );
}
