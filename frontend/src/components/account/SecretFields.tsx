import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, TextField, useBinding, type Bound } from '@/components/form';
import { IconButton, Input } from '@/components/ui';
import type { FormStatus } from '@/hooks/useEditForm';
import { sizes, space, typography } from '@/theme';

type Submitting<Typed extends FieldValues> = Bound<Typed> & { form: Pick<FormStatus, 'submit'> };

/** For text that a keyboard must leave as it was typed. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function PasswordField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  isNew,
}: Submitting<Typed> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error, focusRef } = useBinding<string | undefined, Typed>({ form, name });
  const [isShown, setShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.frame}>
        <Input
          {...verbatim}
          ref={focusRef}
          label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={form.submit}
          secureTextEntry={!isShown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          returnKeyType="go"
          isInvalid={Boolean(error)}
          style={styles.password}
        />
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          color="muted"
          label={t(isShown ? 'account.hideTyped' : 'account.showTyped')}
          onPress={() => setShown(!isShown)}
          style={styles.reveal}
        />
      </View>
    </Field>
  );
}

export function CodeField<Typed extends FieldValues>(field: Submitting<Typed>): ReactElement {
  return (
    <TextField
      {...field}
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      onSubmitEditing={field.form.submit}
      style={codeStyles.code}
    />
  );
}

export const codeStyles = StyleSheet.create({
  code: { ...typography.figure, lineHeight: undefined, letterSpacing: space.xs, textAlign: 'center' },
});

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  password: { paddingRight: sizes.target + space.sm },
  reveal: { position: 'absolute', right: space.xs },
});
