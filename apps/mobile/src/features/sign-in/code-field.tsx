import { SIGN_IN_CODE_LENGTH } from '@social-story/core/api/auth.ts';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/row.tsx';
import { TextInput } from '../../components/text-input.tsx';
import { Text } from '../../components/text.tsx';
import { RADII } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

/** One input with invisible text lies over the digit boxes, so that paste and autofill work. */
export function CodeField({ code, onChange }: { code: string; onChange: (code: string) => void }): ReactNode {
  const colors = useColors();
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden>
        {range(SIGN_IN_CODE_LENGTH).map((digitIndex) => (
          <View
            key={digitIndex}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: colors.outline },
              digitIndex === activeIndex && { borderWidth: 2, borderColor: colors.accent },
            ]}
          >
            <Text variant="title">{code[digitIndex]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        label="Sign-in code"
        value={code}
        onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, fontSize: 1 },
});
