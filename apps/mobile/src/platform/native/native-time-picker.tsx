import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import type { TimePickerProps } from '../date-time-pickers.ts';
import { NativePicker } from './native-picker.tsx';

/** Not today, because on the day of a daylight saving change some times do not exist. */
const REFERENCE_DATE = '2024-01-15';

export function NativeTimePicker({ value, onChange, ...props }: TimePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      mode="time"
      value={parseISO(`${REFERENCE_DATE}T${value}`)}
      onChange={(date) => onChange(format(date, 'HH:mm'))}
    />
  );
}
