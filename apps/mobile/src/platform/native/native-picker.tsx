import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

interface NativePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (date: Date) => void;
  accessibilityLabel: string;
  accentColor: string;
}

/** iOS has an inline control. Android has only a dialog, so a button shows the value and opens it. */
export function NativePicker({
  onChange,
  accessibilityLabel,
  accentColor,
  ...pickerProps
}: NativePickerProps): ReactNode {
  const onValueChange = (_event: unknown, date: Date): void => onChange(date);
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        accentColor={accentColor}
        onValueChange={onValueChange}
      />
    );
  }

  const is24Hour = getCalendars()[0].uses24hourClock ?? false;
  const timeFormat = is24Hour ? 'HH:mm' : 'h:mm a';
  const valueText = format(pickerProps.value, pickerProps.mode === 'time' ? timeFormat : 'PP');
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      style={({ pressed }) => [styles.button, { borderColor: accentColor }, pressed && styles.pressed]}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour, onValueChange })}
    >
      <Text style={[styles.text, { color: accentColor }]}>{valueText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16, borderWidth: 1, borderRadius: 14 },
  pressed: { opacity: 0.6 },
  text: { fontSize: 17, fontWeight: '600' },
});
