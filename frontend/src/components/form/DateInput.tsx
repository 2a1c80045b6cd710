import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { localDay } from '@/lib/deviceDates';
import { formatDay, formatInstant } from '@/lib/format';
import { colors } from '@/theme';
import type { Labelled } from './Field';
import { PickerButton } from './Select';

export interface DateInputProps extends Labelled {
  /** `day` holds a date; `instant` holds a moment, picked in the device's zone. */
  kind: 'day' | 'instant';
  value: string | null;
  onChange(value: string): void;
}

function pickOnAndroid(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onChange: ({ type }, date) => resolve((type === 'set' && date) || null),
    });
  });
}

export function DateInput({ kind, value, onChange, ...labelled }: DateInputProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  // Noon is on the same date in the picker whatever the clocks did that night.
  const shown = value ? new Date(kind === 'day' ? `${value}T12:00:00` : value) : new Date();
  const choose = (date: Date): void => onChange(kind === 'day' ? localDay(date) : date.toISOString());

  async function open(): Promise<void> {
    if (Platform.OS !== 'android') {
      if (!value) choose(shown);
      return setOpen(!isOpen);
    }
    const date = await pickOnAndroid('date', shown);
    const picked = date && kind === 'instant' ? await pickOnAndroid('time', date) : date;
    if (picked) choose(picked);
  }

  const text = value ? (kind === 'day' ? formatDay(value, 'withYear') : formatInstant(value)) : undefined;
  return (
    <>
      <PickerButton {...labelled} text={text} icon="calendar-outline" onPress={open} />
      {isOpen && (
        <DateTimePicker
          value={shown}
          mode={kind === 'day' ? 'date' : 'datetime'}
          display="inline"
          themeVariant="dark"
          accentColor={colors.violet}
          onChange={(_, date) => date && choose(date)}
        />
      )}
    </>
  );
}
