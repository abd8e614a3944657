import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import type { DatePickerProps } from '../date-time-pickers.ts';
import { NativePicker } from './native-picker.tsx';

export function NativeDatePicker({ value, minimumDate, onChange, ...props }: DatePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      mode="date"
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      onChange={(date) => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}
