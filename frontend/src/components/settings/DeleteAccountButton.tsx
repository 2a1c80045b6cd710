import { deleteAccountRequest } from '@cockpit/core/schemas/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/account/SecretFields';
import { Button, Notice, Sheet } from '@/components/ui';
import { useAccountSecurity } from '@/hooks/useAccountSecurity';
import { useEditForm } from '@/hooks/useEditForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { wipeAfter } from '@/lib/session';
import { showSnack } from '@/store/snackbar';

function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { asksForPassword = true } = useAccountSecurity() ?? {};
  const form = useEditForm({
    schema: deleteAccountRequest,
    defaults: { currentPassword: '' },
    async save(confirmation) {
      await wipeAfter(() => api.request('POST /auth/delete-account', confirmation));
      showSnack({ message: t('settings.delete.done') });
    },
  });
  return (
    <Sheet title={t('settings.delete.title')} onClose={onClose}>
      <Notice tone="warning" text={t('settings.delete.effect')} />
      {asksForPassword && (
        <PasswordField form={form} name="currentPassword" label={t('settings.password.current')} />
      )}
      {form.problem && <Notice tone="danger" text={form.problem} />}
      <Button
        look="danger"
        title={t('settings.delete.confirm')}
        isBusy={form.isSaving}
        onPress={form.submit}
      />
    </Sheet>
  );
}

export function DeleteAccountButton({ look = 'danger' }: { look?: 'danger' | 'quiet' }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (useWorkspace().demo) return null;
  return (
    <>
      <Button look={look} icon="trash" title={t('settings.delete.action')} onPress={() => setOpen(true)} />
      {isOpen && <DeleteAccountSheet onClose={() => setOpen(false)} />}
    </>
  );
}
