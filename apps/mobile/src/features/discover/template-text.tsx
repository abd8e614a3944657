import type { TemplateContent } from '@social-story/core/api/templates.ts';
import type { ReactNode } from 'react';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { MaskedText } from '../../components/masked-text.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';

interface TemplateTextProps {
  content: TemplateContent;
}

export function TemplateText({ content: { title, situation, pages } }: TemplateTextProps): ReactNode {
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text role="heading" variant="title">
          <MaskedText text={title} variant="title" />
        </Text>
        {situation !== '' && <MaskedText text={situation} />}
      </Column>
      {pages.map(({ sentences }, pageIndex) => (
        <Card key={pageIndex} style={{ gap: SPACING.xs }}>
          <Text variant="captionStrong" color="textSecondary">
            Page {pageIndex + 1} of {pages.length}
          </Text>
          {sentences.map(({ text }, sentenceIndex) => (
            <MaskedText key={sentenceIndex} text={text} />
          ))}
        </Card>
      ))}
    </Column>
  );
}
