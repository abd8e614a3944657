import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Column } from '../../components/column.tsx';
import { FieldError } from '../../components/field-error.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { Row } from '../../components/row.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { useColors } from '../../components/use-colors.ts';
import { formatPickerDate, type ReminderFormValues } from './reminder-form-values.ts';
import { WeekdaysField } from './weekdays-field.tsx';

const KIND_OPTIONS = [
  { value: 'weekly', label: 'Every week' },
  { value: 'once', label: 'Once' },
] as const;

interface ReminderFieldsProps {
  values: ReminderFormValues;
  error: string | undefined;
  onChange: (changes: Partial<ReminderFormValues>) => void;
}

export function ReminderFields({ values, error, onChange }: ReminderFieldsProps): ReactNode {
  const { DatePicker, TimePicker, clock } = useAppContext().services;
  const { accent } = useColors();
  return (
    <>
      <SegmentedControl
        label="Repeat"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Column gap="sm">
        {values.kind === 'weekly' ? (
          <WeekdaysField value={values.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
        ) : (
          <Row isSpaceBetween isWrapping>
            <FieldLabel label="Date" />
            <DatePicker
              accessibilityLabel="Date"
              accentColor={accent}
              value={values.date}
              minimumDate={formatPickerDate(clock.now())}
              onChange={(date) => onChange({ date })}
            />
          </Row>
        )}
        <FieldError message={error} />
      </Column>
      <Row isSpaceBetween isWrapping>
        <FieldLabel label="Time" />
        <TimePicker
          accessibilityLabel="Time"
          accentColor={accent}
          value={values.time}
          onChange={(time) => onChange({ time })}
        />
      </Row>
    </>
  );
}
