import type { DatePickerProps, TimePickerProps } from '@social-story/mobile/platform/date-time-pickers.ts';
import { createElement, type ReactNode } from 'react';

/** Both pickers as a text field: `fireEvent.changeText(screen.getByLabelText('Time'), '18:00')`. */
export function FakePicker({ value, onChange, accessibilityLabel }: DatePickerProps | TimePickerProps): ReactNode {
  // The host component's name, so that this file loads without React Native.
  return createElement('TextInput', { value, accessibilityLabel, onChangeText: onChange });
}
