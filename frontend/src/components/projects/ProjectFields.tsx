import { suggestProjectKey } from '@cockpit/core/rules/projects';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';

interface ProjectFieldsProps {
  /** The provided form's field for the project's name. Its key is in `key`. */
  nameField: string;
  /** The key then follows the name, until it is typed by hand. */
  isNew: boolean;
  onSubmit(): void;
}

export function ProjectFields({ nameField, isNew, onSubmit }: ProjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<Record<string, string>>();

  function typeName(name: string): void {
    form.setValue(nameField, name, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    if (isNew && !form.getFieldState('key').isDirty)
      form.resetField('key', { defaultValue: suggestProjectKey(name) });
  }

  return (
    <>
      <TextField
        form={form}
        name={nameField}
        label={t('projects.fields.name')}
        autoFocus={!form.formState.defaultValues?.[nameField]}
        selectTextOnFocus={isNew}
        onChangeText={typeName}
        onSubmitEditing={onSubmit}
      />
      <TextField
        form={form}
        name="key"
        label={t('projects.fields.key')}
        hint={t('projects.fields.keyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
