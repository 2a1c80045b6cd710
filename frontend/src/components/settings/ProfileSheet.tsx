import { profileRequest, type User } from '@cockpit/core/schemas/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '@/components/form';
import { useEditForm } from '@/hooks/useEditForm';
import { saveProfile } from '@/hooks/useTeamEdits';
import { wrappable } from '@/lib/wrappable';

export function ProfileSheet({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: profileRequest,
    defaults: { displayName: user.displayName },
    save: (profile) => saveProfile(user, profile).then(onClose),
  });
  return (
    <FormSheet
      title={t('settings.profile')}
      subtitle={wrappable(user.email)}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="displayName"
        label={t('team.yourName')}
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
