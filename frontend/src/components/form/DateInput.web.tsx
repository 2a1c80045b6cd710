import type { CSSProperties, ReactElement } from 'react';
import { localDay, localTime } from '@/lib/deviceDates';
import { colors, radius, sizes, space, typography } from '@/theme';
import type { DateInputProps } from './DateInput';

function toLocalInput(instant: string): string {
  const date = new Date(instant);
  return `${localDay(date).padStart(10, '0')}T${localTime(date)}`;
}

export function DateInput({ kind, label, error, value, onChange }: DateInputProps): ReactElement {
  const isDay = kind === 'day';
  return (
    <input
      type={isDay ? 'date' : 'datetime-local'}
      aria-label={label}
      aria-invalid={Boolean(error)}
      max={isDay ? '2099-12-31' : '2099-12-31T23:59'}
      value={value && !isDay ? toLocalInput(value) : (value ?? '')}
      onChange={({ target }) =>
        onChange(isDay || !target.value ? target.value : new Date(target.value).toISOString())
      }
      style={{ ...box, border: `1px solid ${error ? colors.danger : colors.border}` }}
    />
  );
}

const box: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: sizes.target + space.xs,
  padding: `0 ${space.md}px`,
  borderRadius: radius.control,
  background: colors.field,
  color: colors.white,
  fontFamily: typography.large.fontFamily,
  fontSize: typography.large.fontSize,
};
