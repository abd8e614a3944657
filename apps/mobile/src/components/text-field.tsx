import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './column.tsx';
import { FieldError } from './field-error.tsx';
import { FieldLabel } from './field-label.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './row.tsx';
import { TextInput, type TextInputProps } from './text-input.tsx';
import { RADII, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

export type TextFieldProps = TextInputProps & {
  isLabelHidden?: boolean;
  /** Shown beside the label, such as "Optional". */
  note?: string;
  icon?: IconSource;
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
};

export function TextField({
  isLabelHidden,
  note,
  icon,
  leading,
  trailing,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = error === undefined ? validBorderColor : colors.danger;
  return (
    <Column gap="sm">
      {!isLabelHidden && <FieldLabel label={inputProps.label} note={note} />}
      <Row
        gap="md"
        style={[styles.frame, { backgroundColor: colors.surface, borderColor }, isFocused && styles.focusedFrame]}
      >
        {icon && <Icon source={icon} color="textSecondary" />}
        {leading}
        <TextInput
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADII.field,
    paddingVertical: 1,
    paddingHorizontal: SPACING.md + 1,
  },
  focusedFrame: { borderWidth: 2, paddingVertical: 0, paddingHorizontal: SPACING.md },
});
