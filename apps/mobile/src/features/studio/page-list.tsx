import type { Story } from '@social-story/core/story/story-schema.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Studio } from './create-studio.ts';
import { PageCard } from './page-card.tsx';

export const PageList = observer(function PageList({ studio, story }: { studio: Studio; story: Story }): ReactNode {
  const focus = studio.storyEditor.isReadOnly ? null : studio.sentenceEditor.focus;
  return story.pages.map((page, pageIndex) => (
    <PageCard
      key={page.id}
      studio={studio}
      page={page}
      pageNumber={pageIndex + 1}
      isLastPage={pageIndex === story.pages.length - 1}
      focusedSentenceId={focus?.pageId === page.id ? focus.sentenceId : undefined}
    />
  ));
});
