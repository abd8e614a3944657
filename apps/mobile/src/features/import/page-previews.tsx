import type { SentenceContent } from '@social-story/core/story/create-story.ts';
import { memo, type ReactNode } from 'react';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { SentenceTag } from '../../components/sentence-tag.tsx';
import { Text } from '../../components/text.tsx';

export const PagePreviews = memo(function PagePreviews({
  pages,
}: {
  pages: { sentences: SentenceContent[] }[];
}): ReactNode {
  return pages.map(({ sentences }, pageIndex) => (
    <Card key={pageIndex}>
      <Text role="heading" variant="calloutStrong" color="textSecondary">
        Page {pageIndex + 1}
      </Text>
      {sentences
        .filter(({ text }) => text !== '')
        .map(({ text, type }, sentenceIndex) => (
          <Column key={sentenceIndex} gap="xs">
            <Text>{text}</Text>
            <SentenceTag type={type} />
          </Column>
        ))}
    </Card>
  ));
});
