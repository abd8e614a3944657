import { xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Chip } from '../../components/chip.tsx';
import { Column } from '../../components/column.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { Row } from '../../components/row.tsx';
import { WEEKDAYS } from './format-reminder.ts';

export function WeekdaysField({
  value,
  onChange,
}: {
  value: number[];
  onChange: (weekdays: number[]) => void;
}): ReactNode {
  return (
    <Column gap="sm">
      <FieldLabel label="Days" />
      <Row isWrapping>
        {WEEKDAYS.map(({ weekday, name, shortName }) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={shortName}
            accessibilityLabel={name}
            isSelected={value.includes(weekday)}
            trailingIcon={value.includes(weekday) ? Check : Plus}
            onPress={() => onChange(xor(value, [weekday]))}
          />
        ))}
      </Row>
    </Column>
  );
}
