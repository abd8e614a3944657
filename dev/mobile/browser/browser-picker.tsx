import type { DatePickerProps } from '@social-story/mobile/platform/date-time-pickers.ts';
import type { ReactNode } from 'react';

const STYLE = {
  minHeight: 46,
  padding: '0 16px',
  border: '1px solid',
  borderRadius: 14,
  background: 'none',
  colorScheme: 'light dark',
  font: '600 17px system-ui',
};

export function BrowserPicker(props: DatePickerProps & { type: 'date' | 'time' }): ReactNode {
  return (
    <input
      type={props.type}
      aria-label={props.accessibilityLabel}
      value={props.value}
      min={props.minimumDate}
      style={{ ...STYLE, color: props.accentColor }}
      onChange={({ target }) => {
        // The value is empty while the field is incomplete.
        if (target.value) {
          props.onChange(target.value);
        }
      }}
    />
  );
}
