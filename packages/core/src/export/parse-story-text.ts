import type { Draft } from '../drafts/draft-schema.ts';
import { classifySentence } from '../sentences/classify-sentence.ts';
import { distributeSentences } from '../sentences/distribute-sentences.ts';
import { hasListMarker } from '../sentences/list-marker.ts';
import { LINE_BREAK, splitSentences } from '../sentences/split-sentences.ts';
import { collapseWhitespace, listWords } from '../sentences/words.ts';
import { wrapSentence } from '../sentences/wrap-sentence.ts';
import { STORY_LIMITS, StoryLimitError } from '../story/limits.ts';
import { removeUnstorableCharacters } from '../story/text-schema.ts';

export interface ParsedStoryText {
  title: string | null;
  pages: Draft['pages'];
}

const MAX_TEXT_LENGTH = STORY_LIMITS.pageCount * STORY_LIMITS.sentencesPerPage * (STORY_LIMITS.sentenceLength + 4);
/** The page size for text that marks no pages of its own. */
const DEFAULT_SENTENCES_PER_PAGE = 3;
/** Without blank lines, up to this many single-sentence lines become a page each. */
const MAX_SINGLE_SENTENCE_PAGES = 12;
const MIN_WRAPPED_LINE_LENGTH = 55;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u2060\ufeff]|(?![\s\u0085])\p{Cc}/gu;
const MARKDOWN_MARKS = /^#{1,6} |\*\*(?=[^*\s])|(?<=[^*\s])\*\*/g;
const HORIZONTAL_RULE = /^[-–—_*=~ ]+$/;
const PAGE_NUMBER = '(?:\\d{1,3}|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)(?: ?(?:of|/) ?\\d+)?';
const PAGE_LABEL = new RegExp(
  `^[-–—=•*[( ]{0,12}(?:page|pg\\.?|slide|p[aá]gina|seite) ?#?${PAGE_NUMBER}(?: ?[-–—=:.)\\]]+ ?|$)`,
  'i',
);
const TITLE_LABEL = /^(?:story )?title ?[:–-] ?/i;
const ENCLOSING_QUOTES = /^["“]([^"“”]+)["”]$/;
const FINAL_PUNCTUATION = /[.!?…:。！？؟।]["'”’)»」]*$/;

function listLines(text: string): string[] {
  return removeUnstorableCharacters(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/[\f\u2029]/g, '\n\n')
    .split(LINE_BREAK)
    .map((line) => collapseWhitespace(line).replace(HORIZONTAL_RULE, '').replace(MARKDOWN_MARKS, ''));
}

/** Whether `line` was broken in mid-sentence, as in text copied from a PDF or an email. */
function isWrappedLine(line: string, nextLine: string): boolean {
  if (line === '' || nextLine === '' || FINAL_PUNCTUATION.test(line) || hasListMarker(nextLine)) {
    return false;
  }
  return (
    /^\p{Ll}/u.test(nextLine) ||
    /(?:,| (?:the|an?|my|and|to|of|with))$/.test(line) ||
    line.length >= MIN_WRAPPED_LINE_LENGTH
  );
}

function joinWrappedLines(lines: string[]): string[] {
  // Where the author ends no line with punctuation, each line break ends a sentence.
  if (!lines.some((line) => /[.!?。]["”]?$/.test(line))) {
    return lines;
  }
  return lines
    .map((line, index) => line + (isWrappedLine(line, lines[index + 1] ?? '') ? ' ' : '\n'))
    .join('')
    .trimEnd()
    .split('\n');
}

function isTitleCase(text: string): boolean {
  const longWords = listWords(text).filter((word, index) => index > 0 && word.length > 3);
  return longWords.length > 0 && longWords.every((word) => /^\p{Lu}/u.test(word)) && !/\b(?:I|We|is|are)\b/.test(text);
}

function parseTitle([firstLine = '', ...otherLines]: string[]): string | null {
  const title = firstLine.replace(TITLE_LABEL, '').replace(ENCLOSING_QUOTES, '$1').replace(/:$/, '');
  if (title === '' || title.length > STORY_LIMITS.titleLength || otherLines.every((line) => line === '')) {
    return null;
  }
  if (TITLE_LABEL.test(firstLine)) {
    return title;
  }
  if (PAGE_LABEL.test(firstLine) || hasListMarker(firstLine)) {
    return null;
  }
  const isProse = /[.。,]["”]?$/.test(title) || splitSentences(title).length > 1;
  const isSentenceStart = title.length > MIN_WRAPPED_LINE_LENGTH / 2 && isWrappedLine(firstLine, otherLines[0] ?? '');
  return isTitleCase(title) || !(isProse || isSentenceStart) ? title : null;
}

/** Groups lines by their page labels or, in a text without labels, by blank lines. */
function groupParagraphs(lines: string[]): string[][] {
  const hasPageLabels = lines.some((line) => PAGE_LABEL.test(line));
  const paragraphs: string[][] = [[]];
  for (const line of lines) {
    if (hasPageLabels ? PAGE_LABEL.test(line) : line === '') {
      paragraphs.push([]);
    }
    const content = line.replace(PAGE_LABEL, '');
    if (content !== '') {
      paragraphs.at(-1)?.push(content);
    }
  }
  return paragraphs.filter((paragraph) => paragraph.length > 0).map(joinWrappedLines);
}

function listSentences(line: string): string[] {
  return splitSentences(line).flatMap(wrapSentence);
}

function splitOverfullPage(sentences: string[]): string[][] {
  return sentences.length > STORY_LIMITS.sentencesPerPage
    ? distributeSentences(sentences, DEFAULT_SENTENCES_PER_PAGE)
    : [sentences];
}

function paginateLines(lines: string[]): string[][] {
  const paragraphs = groupParagraphs(lines);
  if (paragraphs.length > 1 || lines.some((line) => PAGE_LABEL.test(line))) {
    return paragraphs.map((paragraph) => paragraph.flatMap(listSentences)).flatMap(splitOverfullPage);
  }
  // Word processors copy each paragraph as one line, with no blank line between them.
  const sentencesByLine = paragraphs.flat().map(listSentences);
  const sentences = sentencesByLine.flat();
  const maxLineCount =
    sentences.length >= 1.5 * sentencesByLine.length ? STORY_LIMITS.pageCount : MAX_SINGLE_SENTENCE_PAGES;
  if (sentencesByLine.length > 1 && sentencesByLine.length <= maxLineCount) {
    return sentencesByLine.flatMap(splitOverfullPage);
  }
  const requiredPageSize = Math.min(
    Math.ceil(sentences.length / STORY_LIMITS.pageCount),
    STORY_LIMITS.sentencesPerPage,
  );
  return distributeSentences(sentences, Math.max(DEFAULT_SENTENCES_PER_PAGE, requiredPageSize));
}

/**
 * Turns pasted text into a title and tagged pages. Blank text gives no pages.
 * @throws StoryLimitError if the text needs more than `STORY_LIMITS.pageCount` pages.
 */
export function parseStoryText(text: string): ParsedStoryText {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    throw new StoryLimitError('pageCount');
  }
  const lines = listLines(trimmedText).join('\n').trim().split('\n');
  const title = parseTitle(lines);
  const pages = paginateLines(title === null ? lines : lines.slice(1)).filter((sentences) => sentences.length > 0);
  if (pages.length > STORY_LIMITS.pageCount) {
    throw new StoryLimitError('pageCount');
  }
  return {
    title,
    pages: pages.map((sentences) => ({
      sentences: sentences.map((sentence) => ({ text: sentence, type: classifySentence(sentence) })),
    })),
  };
}
