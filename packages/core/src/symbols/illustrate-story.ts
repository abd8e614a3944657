import type { SymbolImage, Tint } from '../story/page-schema.ts';
import { maskReaderName } from '../story/reader-name.ts';
import { listOrdinaryPages, listSentenceTexts } from '../story/story-content.ts';
import type { Story } from '../story/story-schema.ts';
import { listContrastingTints } from './contrasting-tints.ts';
import type { SkinTone } from './skin-tone.ts';
import type { SymbolCatalog } from './symbol-catalog.ts';
import { SCORE_BY_KIND, type SymbolMatch } from './symbol-matcher.ts';

/** Pictures that suit any page. With the last resort there are three, because a page has two neighbors. */
const NEUTRAL_PICTURES = [['open-book'], ['speech-balloon']];
const LAST_RESORT_PICTURE = ['star'];
/** Multiplies the score of a symbol that a neighboring page shows. */
const NEIGHBOR_SCORE_FACTOR = 0.8;

function getMatchableText(story: Story, lines: string[]): string {
  // The vocabulary is English, and would misread French "pain" or Spanish "pie".
  if (story.language !== 'en') {
    return '';
  }
  // A reader who is named Summer or Bear is not a season or an animal.
  return maskReaderName(lines.join('\n'), story.answers.readerName);
}

function isSamePicture(firstIds: string[], secondIds: string[]): boolean {
  return firstIds.length === secondIds.length && firstIds.every((symbolId) => secondIds.includes(symbolId));
}

function prependTopic(matches: SymbolMatch[], topicMatch: SymbolMatch | undefined): SymbolMatch[] {
  if (!topicMatch) {
    return matches;
  }
  return [{ ...topicMatch, score: Infinity }, ...matches.filter(({ symbolId }) => symbolId !== topicMatch.symbolId)];
}

/** Pictures of one or two symbols for `matches`, best first. */
function listPictures(matches: SymbolMatch[], neighborIds: string[]): string[][] {
  const rankedMatches = matches
    .map((match) =>
      neighborIds.includes(match.symbolId) ? { ...match, score: match.score * NEIGHBOR_SCORE_FACTOR } : match,
    )
    .sort((first, second) => second.score - first.score);
  const [bestMatch, ...otherMatches] = rankedMatches;
  if (!bestMatch) {
    return [];
  }
  return [
    ...otherMatches.map(({ symbolId }) => [bestMatch.symbolId, symbolId]),
    [bestMatch.symbolId],
    ...bestMatch.alternativeIds.map((symbolId) => [symbolId]),
  ];
}

/** Pictures for a page, best first. */
function listPagePictures(
  pageMatches: SymbolMatch[],
  topicMatch: SymbolMatch | undefined,
  neighborIds: string[],
): string[][] {
  const specificMatches = pageMatches.filter(({ score }) => score >= SCORE_BY_KIND.ambiguous);
  const genericMatches = pageMatches.filter(({ score }) => score >= SCORE_BY_KIND.generic);
  return [
    ...listPictures(specificMatches, neighborIds),
    // A generic word such as "okay" says too little on its own, so the topic goes with it.
    ...listPictures(prependTopic(genericMatches, topicMatch), neighborIds),
    ...NEUTRAL_PICTURES,
  ];
}

function choosePicture(pictures: string[][], neighborPictures: string[][]): string[] {
  const isUnused = (picture: string[]): boolean => !neighborPictures.some((other) => isSamePicture(picture, other));
  return pictures.find(isUnused) ?? LAST_RESORT_PICTURE;
}

function chooseTint(symbolIds: string[], pageIndex: number, neighborImages: SymbolImage[]): Tint {
  const tints = listContrastingTints(symbolIds, pageIndex);
  return tints.find((tint) => neighborImages.every((image) => image.tint !== tint)) ?? 'mint';
}

/** Gives a symbol picture to every ordinary page with words and no image. Other pages and all timestamps are unchanged. */
export function illustrateStory(story: Story, catalog: SymbolCatalog, skinTone: SkinTone): Story {
  const pages = listOrdinaryPages(story);
  const texts = [[story.title, story.situation], ...pages.map(listSentenceTexts)];
  const [topicMatches, ...matchesByPage] = catalog.matchTexts(texts.map((lines) => getMatchableText(story, lines)));
  const topicMatch = topicMatches?.[0];

  for (const [pageIndex, page] of pages.entries()) {
    if (page.image !== null || listSentenceTexts(page).length === 0) {
      continue;
    }
    const neighborImages = [pages[pageIndex - 1]?.image, pages[pageIndex + 1]?.image].filter(
      (image) => image?.source === 'symbol',
    );
    const neighborPictures = neighborImages.map((image) =>
      image.symbolIds.map((id) => catalog.applySkinTone(id, 'default')),
    );
    const pageMatches = matchesByPage[pageIndex] ?? [];
    // The first picture is the default cover, so it shows the topic.
    const matches = pageIndex === 0 ? prependTopic(pageMatches, topicMatch) : pageMatches;
    const pictures = listPagePictures(matches, topicMatch, neighborPictures.flat());
    const symbolIds = choosePicture(pictures, neighborPictures).map((id) => catalog.applySkinTone(id, skinTone));
    pages[pageIndex] = {
      ...page,
      image: { source: 'symbol', symbolIds, tint: chooseTint(symbolIds, pageIndex, neighborImages) },
    };
  }

  return { ...story, pages: story.pages.map((page) => pages.find(({ id }) => id === page.id) ?? page) };
}
