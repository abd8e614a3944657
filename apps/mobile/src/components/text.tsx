import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SIZE, TEXT_STYLES, type ColorToken, type TextVariant } from './theme.ts';
import { useColors } from './use-colors.ts';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorToken; isCentered?: boolean };

export function Text({ variant = 'body', color = 'textPrimary', isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
