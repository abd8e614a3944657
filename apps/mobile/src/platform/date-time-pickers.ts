/** A compact control that shows its value and opens the system's picker when tapped. */
interface PickerProps {
  accessibilityLabel: string;
  accentColor: string;
}

export interface TimePickerProps extends PickerProps {
  /** HH:mm */
  value: string;
  onChange: (time: string) => void;
}

export interface DatePickerProps extends PickerProps {
  /** yyyy-MM-dd in the device's time zone, as is `minimumDate`. */
  value: string;
  minimumDate?: string;
  onChange: (date: string) => void;
}
