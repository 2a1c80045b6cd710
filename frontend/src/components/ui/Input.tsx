import { createContext, use, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, typography } from '@/theme';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Inside a sheet on a phone, inputs must be the sheet's own, so that it rises with the keyboard. */
export const InputHost = createContext<ComponentType<NativeInputProps>>(TextInput);

export interface InputProps extends NativeInputProps {
  label: string;
  isInvalid?: boolean;
}

/** A bare input, labelled for screen readers alone. Forms use the fields in `form/`. */
export function Input({ label, isInvalid, style, ...rest }: InputProps): ReactElement {
  const Host = use(InputHost);
  return (
    <Host
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.muted}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        inputStyles.box,
        inputStyles.text,
        rest.multiline && inputStyles.lines,
        isInvalid && inputStyles.invalid,
        style,
      ]}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.target + space.xs,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  text: { ...typography.large, lineHeight: undefined, color: colors.white },
  lines: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
});
