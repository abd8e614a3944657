import { listOrdinaryPages } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { listConflictCopies } from '@social-story/core/sync/conflicts.ts';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { ConflictCard } from './conflict-card.tsx';
import type { Studio } from './create-studio.ts';
import { PageCard } from './page-card.tsx';

export const PageList = observer(function PageList({ studio, story }: { studio: Studio; story: Story }): ReactNode {
  const { isReadOnly } = studio.storyEditor;
  const focus = isReadOnly ? null : studio.sentenceEditor.focus;
  const pages = listOrdinaryPages(story);
  const hasVisibleConflicts = !isReadOnly && pages.length < story.pages.length;
  return pages.map((page, pageIndex) => (
    <Fragment key={page.id}>
      <PageCard
        studio={studio}
        page={page}
        pageNumber={pageIndex + 1}
        isLastPage={pageIndex === pages.length - 1}
        focusedSentenceId={focus?.pageId === page.id ? focus.sentenceId : undefined}
      />
      {hasVisibleConflicts &&
        listConflictCopies(story, page.id).map((copy) => (
          <ConflictCard key={copy.id} studio={studio} winner={page} copy={copy} pageNumber={pageIndex + 1} />
        ))}
    </Fragment>
  ));
});
