import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between two to four views. With large text they take a second row. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={isChosen ? 'white' : 'muted'} />}
            <Text variant="label" color={isChosen ? 'white' : 'muted'} centered>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  isChosen: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, icon, isChosen, onPress, role = 'checkbox' }: ChipProps): ReactElement {
  return (
    <Tap
      role={role}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosenChip]}
    >
      {icon && <Icon name={icon} size={16} color={isChosen ? 'white' : 'muted'} />}
      <Text variant="label" color={isChosen ? 'white' : 'muted'} numberOfLines={1}>
        {label}
      </Text>
    </Tap>
  );
}

/** Picks one of a few values. The chips wrap. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          role="radio"
          isChosen={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}

const item = { flexDirection: 'row', alignItems: 'center', gap: 6 } as const;
const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  segment: { ...item, flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
  chosen: { backgroundColor: colors.selected },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    ...item,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.track,
  },
  chosenChip: { backgroundColor: colors.selected, borderColor: colors.borderStrong },
});
