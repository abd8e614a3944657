import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MAX_FONT_SIZE, MIN_TARGET_SIZE, SPACING, TEXT_STYLES, type TextVariant } from './theme.ts';
import { useColors } from './use-colors.ts';

export type TextInputProps = NativeTextInputProps & {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInputInstance>;
};

/** A themed input with no frame. Its container shows the focus. */
export function TextInput({ label, variant = 'body', style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  // lineHeight is left out: it moves the text of a single-line input off center on iOS.
  const { fontSize, fontFamily } = TEXT_STYLES[variant];
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SIZE / fontSize}
      {...props}
      style={[styles.input, { fontSize, fontFamily, color: colors.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    paddingHorizontal: 0,
  },
});
