import { splitLinesAtWord, type WordRange } from '@social-story/core/reading/spoken-text.ts';
import { getTextDirection } from '@social-story/core/reading/text-direction.ts';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { Column } from './column.tsx';
import { Text } from './text.tsx';
import { MAX_FONT_SIZE, TEXT_STYLES } from './theme.ts';
import { useColors } from './use-colors.ts';

const LINE_HEIGHT_RATIO = TEXT_STYLES.reader.lineHeight / TEXT_STYLES.reader.fontSize;
/** Android has no `writingDirection`: it takes the direction from the first letter, or from this mark. */
const RIGHT_TO_LEFT_MARK = '\u200F';

interface StoryTextProps {
  lines: string[];
  language: string;
  fontSize: number;
  /** The word to highlight. */
  wordRange?: WordRange | null;
}

/** A page's sentences in large type, each on a new line and in its own direction. */
export function StoryText({ lines, language, fontSize, wordRange = null }: StoryTextProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="md">
      {splitLinesAtWord(lines, wordRange).map(({ before, word, after }, lineIndex) => {
        const direction = getTextDirection(before + word + after);
        return (
          <Text
            key={lineIndex}
            variant="reader"
            maxFontSizeMultiplier={MAX_FONT_SIZE / fontSize}
            accessibilityLanguage={language}
            style={[styles[direction], { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
          >
            {direction === 'rtl' && RIGHT_TO_LEFT_MARK}
            {before}
            {word !== '' && <NativeText style={{ backgroundColor: colors.highlight }}>{word}</NativeText>}
            {after}
          </Text>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
