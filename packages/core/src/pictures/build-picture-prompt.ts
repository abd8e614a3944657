import { compact, upperFirst } from 'es-toolkit';
import type { Page } from '../story/page-schema.ts';
import { maskReaderName } from '../story/reader-name.ts';
import { listSentenceTexts } from '../story/story-content.ts';
import type { SceneElement, SceneStyle, Story } from '../story/story-schema.ts';

const STYLE_DESCRIPTIONS: Record<SceneStyle, string> = {
  watercolor: 'soft watercolor with gentle colors',
  flat: 'flat shapes with solid colors',
  'line-art': 'clean line art on white',
};

/** One line of `text`, without the reader's name. */
function formatUserText(text: string, readerName: string): string {
  return maskReaderName(text.replace(/\s+/g, ' ').trim(), readerName);
}

/** Undefined for a blank element. */
function describeSceneElement({ kind, name, description }: SceneElement, readerName: string): string | undefined {
  const texts = compact([name.trim(), description.trim()]);
  if (texts.length === 0) {
    return undefined;
  }
  // maskReaderName keeps a lowercase "max" or "rose" as an ordinary word, but in a character it is the name.
  const maskedTexts = texts.map((text) => formatUserText(kind === 'character' ? upperFirst(text) : text, readerName));
  return `${upperFirst(kind)}: ${maskedTexts.join('. ')}`;
}

/** The complete prompt for the picture of `page`. A page without text is described by the story's title. */
export function buildPicturePrompt(story: Story, page: Page): string {
  const { readerName } = story.answers;
  const sentenceTexts = listSentenceTexts(page);
  const sceneTexts = sentenceTexts.length > 0 ? sentenceTexts : [story.title];
  return compact([
    `Scene: ${sceneTexts.map((text) => formatUserText(text, readerName)).join(' ')}`,
    ...story.sceneElements.map((element) => describeSceneElement(element, readerName)),
    `Style: ${STYLE_DESCRIPTIONS[story.sceneStyle]}`,
  ]).join('\n');
}

/** The prompt for a picture that goes behind a cutout. */
export function buildBackgroundPrompt(story: Story, page: Page): string {
  return `${buildPicturePrompt(story, page)}\nShow only the place, with no people, and leave the middle empty.`;
}
