import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type View } from 'react-native';
import { Column, Icon, Input, Sheet, Tap, Text, type IconName, type Option } from '@/components/ui';
import { inputStyles } from '@/components/ui/Input';
import { colors, radius, space } from '@/theme';
import { Field, type Labelled } from './Field';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

interface PickerButtonProps extends Labelled {
  text: string | undefined;
  icon: IconName;
  disabled?: boolean;
  /** Takes a browser's focus as it appears. */
  autoFocus?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  error,
  text,
  icon,
  disabled,
  autoFocus,
  onPress,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const shown = text ?? t('common.choose');
  const button = useRef<View>(null);
  useEffect(() => {
    if (autoFocus && Platform.OS === 'web') button.current?.focus();
  }, [autoFocus]);
  return (
    <Tap
      ref={button}
      label={t('common.labelWithValue', { label, value: shown })}
      disabled={disabled}
      onPress={onPress}
      style={[inputStyles.box, styles.row, Boolean(error) && inputStyles.invalid]}
    >
      <Text variant="large" color={text ? 'white' : 'muted'} numberOfLines={1}>
        {shown}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </Tap>
  );
}

interface Choosing<Value> {
  options: readonly Option<Value>[];
  value?: Value;
  onChange(value: Value): void;
}

/** A sheet that picks one option, with search when there are many. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Choosing<Value> & { title: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(wanted)).slice(0, MOST_SHOWN);
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        <Input
          label={t('common.search')}
          placeholder={t('common.search')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      )}
      {matches.length === 0 && <Text color="muted">{t('common.noMatches')}</Text>}
      <Column gap="xs" role="radiogroup" aria-label={title}>
        {matches.map((option) => (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            style={[styles.row, styles.option, option.value === value && styles.chosen]}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          >
            {option.icon && <Icon name={option.icon} />}
            <Text variant="large" color="white" style={styles.label}>
              {option.label}
            </Text>
            {option.value === value && <Icon name="checkmark" />}
          </Tap>
        ))}
      </Column>
    </Sheet>
  );
}

type SelectProps<Value> = Labelled & Choosing<Value> & Pick<PickerButtonProps, 'disabled' | 'autoFocus'>;

export function Select<Value>({
  options,
  value,
  onChange,
  disabled,
  autoFocus,
  ...labelled
}: SelectProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <Field {...labelled}>
      <PickerButton
        {...labelled}
        text={text}
        icon="chevron-down"
        disabled={disabled}
        autoFocus={autoFocus}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={labelled.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  option: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
  chosen: { backgroundColor: colors.selected },
  label: { flex: 1 },
});
