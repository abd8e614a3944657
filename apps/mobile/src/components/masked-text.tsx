import { READER_NAME_PLACEHOLDER } from '@social-story/core/story/reader-name.ts';
import { Fragment, type ReactNode } from 'react';
import { Text } from './text.tsx';
import type { TextVariant } from './theme.ts';
import { useColors } from './use-colors.ts';

/** Outgoing text, with each placeholder for the reader's name highlighted. */
export function MaskedText({ text, variant }: { text: string; variant?: TextVariant }): ReactNode {
  const colors = useColors();
  return (
    <Text variant={variant}>
      {text.split(READER_NAME_PLACEHOLDER).map((segment, segmentIndex) => (
        <Fragment key={segmentIndex}>
          {segmentIndex > 0 && (
            <Text variant={variant} color="accent" style={{ backgroundColor: colors.accentSoft }}>
              {READER_NAME_PLACEHOLDER}
            </Text>
          )}
          {segment}
        </Fragment>
      ))}
    </Text>
  );
}
