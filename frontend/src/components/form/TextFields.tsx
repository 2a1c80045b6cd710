import type { Amount } from '@cockpit/core/rules/money';
import { readTypedAmount } from '@cockpit/core/rules/typedAmount';
import { useEffect, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Input } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { decimalSeparator } from '@/lib/locale';
import { Field, useBinding, type Bound } from './Field';

type TextFieldProps<Typed extends FieldValues> = Bound<Typed> & TextInputProps;

export function TextField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...input
}: TextFieldProps<Typed>): ReactElement {
  const { value, onChange, error, focusRef } = useBinding<string | null, Typed>({ form, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={focusRef}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}

function readWholeNumber(text: string): number {
  const tidy = text.normalize('NFKC').replace(/\s/g, '').replace(/[−–]/, '-');
  return /^[+-]?\d+([.,]0{1,2})?$/.test(tidy) ? parseInt(tidy, 10) : NaN;
}

/** Holds a whole number, or NaN while the text isn't one. With `signed`, the keypad has a minus. */
export function NumberField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  signed,
  ...input
}: TextFieldProps<Typed> & { signed?: boolean }): ReactElement {
  const { value, onChange, error, focusRef } = useBinding<number | undefined, Typed>({ form, name });
  const [typed, setTyped] = useState('');
  const text = Object.is(readWholeNumber(typed), value ?? NaN)
    ? typed
    : Number.isFinite(value)
      ? String(value)
      : '';
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={focusRef}
        label={label}
        value={text}
        keyboardType={signed ? 'numbers-and-punctuation' : 'number-pad'}
        selectTextOnFocus
        isInvalid={Boolean(error)}
        onChangeText={(next) => {
          setTyped(next);
          onChange(readWholeNumber(next));
        }}
        {...input}
      />
    </Field>
  );
}

function symbolsOf(currency: string): string[] {
  const symbol = formatMoney('1', currency).replace(/[\d\s.,]/g, '');
  // A dollar that this device writes as US$ is still typed as $.
  return [symbol, symbol.replace(/[A-Za-z]/g, '')].filter(Boolean);
}

interface AmountFieldProps {
  currency: string;
  /** What an empty box means, where it may be left empty. */
  whenEmpty?: Amount;
}

/** Takes an amount as people type it and shows how it was understood. It holds '' while that is unclear. */
export function AmountField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  currency,
  whenEmpty,
  ...input
}: TextFieldProps<Typed> & AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error, focusRef } = useBinding<Amount, Typed>({ form, name });
  const [text, setText] = useState(() => (Number(value) ? value.replace('.', decimalSeparator) : ''));
  const { amount, problem } = readTypedAmount(text, {
    currency,
    decimalSeparator,
    symbols: symbolsOf(currency),
  });
  const understood = amount ?? (problem === 'empty' ? whenEmpty : undefined) ?? '';

  // The same text can stop being valid when the currency changes.
  const isCurrent =
    understood === value || (understood !== '' && value !== '' && Number(understood) === Number(value));
  useEffect(() => {
    if (!isCurrent) onChange(understood);
  }, [isCurrent, onChange, understood]);

  const example = formatMoney('1250', currency);
  return (
    <Field
      label={label}
      hint={amount ? t('common.amount.understood', { amount: formatMoney(amount, currency) }) : hint}
      error={error && problem && !understood ? t(`common.amount.${problem}`, { currency, example }) : error}
    >
      <Input
        ref={focusRef}
        label={label}
        value={text}
        onChangeText={setText}
        keyboardType="decimal-pad"
        isInvalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
