import { createTitle } from '../../drafts/create-title.ts';
import { listReaderSteps } from '../../reading/reader-steps.ts';
import type { PageImage } from '../../story/page-schema.ts';
import { getCoverImage } from '../../story/story-content.ts';
import type { Story } from '../../story/story-schema.ts';
import { fitText, type TextBlock } from './fit-text.ts';
import type { LayoutMetrics } from './print-layout.ts';

/** The picture takes the rest of the panel, and shrinks if the text is taller than estimated. */
const TEXT_HEIGHT_RATIO = 0.5;

export type PanelPicture = PageImage | { source: 'breath'; breathCount: number };

export interface Panel extends TextBlock {
  kind: 'cover' | 'page' | 'activity';
  picture: PanelPicture | null;
}

/** The cover, the pages, then the activities. A long page continues on further panels, with the same picture. */
export function listPanels(story: Story, metrics: LayoutMetrics): Panel[] {
  const textBox = {
    width: metrics.panelSize.width - 2 * metrics.panelPadding,
    height: (metrics.panelSize.height - 2 * metrics.panelPadding) * TEXT_HEIGHT_RATIO,
  };

  function createPanels(kind: Panel['kind'], paragraphs: string[], picture: PanelPicture | null): Panel[] {
    const fontSizes = kind === 'cover' ? metrics.titleFontSizes : metrics.fontSizes;
    return fitText(paragraphs, fontSizes, textBox).map((block) => ({ ...block, kind, picture }));
  }

  const stepPanels = listReaderSteps(story)
    // A page that has only narration would print blank.
    .filter(({ lines, image }) => lines.length > 0 || image !== null)
    .flatMap(({ lines, image, activity }) =>
      activity?.type === 'breath'
        ? createPanels('activity', lines, { source: 'breath', breathCount: activity.breathCount })
        : createPanels(activity ? 'activity' : 'page', lines, image),
    );
  const title = story.title.trim() || createTitle(story.situation);
  return [...createPanels('cover', [title], getCoverImage(story)), ...stepPanels];
}
