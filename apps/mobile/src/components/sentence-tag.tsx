import type { SentenceType } from '@social-story/core/story/page-schema.ts';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { SENTENCE_TYPES } from './sentence-types.ts';
import { Text } from './text.tsx';

export function SentenceTag({ type }: { type: SentenceType }): ReactNode {
  const { icon, label } = SENTENCE_TYPES[type];
  return (
    <Row gap="xs">
      <Icon source={icon} size={16} color={type} />
      <Text variant="captionStrong" color={type}>
        {label}
      </Text>
    </Row>
  );
}
