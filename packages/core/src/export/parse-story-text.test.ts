import { expect, test } from 'vitest';
import { StoryLimitError } from '../story/limits.ts';
import { parseStoryText } from './parse-story-text.ts';

function listPageTexts(text: string): string[][] {
  return parseStoryText(text).pages.map((page) => page.sentences.map((sentence) => sentence.text));
}

test.each([
  ['paragraphs', 'My haircut\n\nI sit in a chair. I may feel shy.\n\nI can ask for a break. That is okay.'],
  ['one paragraph a line', 'My haircut\nI sit in a chair. I may feel shy.\nI can ask for a break. That is okay.'],
  [
    'CRLF and a BOM',
    '\ufeffMy haircut\r\n\r\nI sit in a chair.\r\nI may feel shy.\r\n\r\nI can ask for a break. That is okay.\r\n',
  ],
  [
    'non-breaking spaces',
    'My\u00a0haircut\n\nI sit in a chair.\u00a0 I may feel shy.\n\u00a0\nI can ask for a break. That is okay.',
  ],
  ['bullets', 'My haircut\n• I sit in a chair.\n• I may feel shy.\n\n- I can ask for a break.\n- That is okay.'],
  [
    'page labels',
    'Title: My haircut\nPage 1: I sit in a chair.\n\nI may feel shy.\nPAGE 2\nI can ask for a break. That is okay.',
  ],
  ['Markdown', '# My haircut\n\nI sit in a **chair**. I may feel shy.\n---\nI can ask for a break. That is okay.'],
  ['wrapped lines', '“My haircut”\n\nI sit in a\nchair. I may feel shy.\n\nI can ask for a break. That\nis okay.'],
])('reads a story with %s', (_, text) => {
  expect(parseStoryText(text)).toEqual({
    title: 'My haircut',
    pages: [
      {
        sentences: [
          { text: 'I sit in a chair.', type: 'descriptive' },
          { text: 'I may feel shy.', type: 'perspective' },
        ],
      },
      {
        sentences: [
          { text: 'I can ask for a break.', type: 'directive' },
          { text: 'That is okay.', type: 'affirmative' },
        ],
      },
    ],
  });
});

test.each(['I sit down.\nI wait.', '• I sit down\n• I wait', 'Page 1\nI wait.', 'My haircut'])(
  'finds no title in %j',
  (text) => {
    expect(parseStoryText(text).title).toBeNull();
  },
);

test('gives each line of a short story its own page', () => {
  expect(listPageTexts('I sit.\nI wait.\nI go.')).toEqual([['I sit.'], ['I wait.'], ['I go.']]);
});

test('spreads one long paragraph over pages', () => {
  expect(listPageTexts('I sit. '.repeat(7)).map((sentences) => sentences.length)).toEqual([3, 2, 2]);
});

test('keeps a labelled page whole', () => {
  expect(listPageTexts('Page 1\nI sit.\nI wait.')).toEqual([['I sit.', 'I wait.']]);
});

test('keeps a quotation in curly quotes whole', () => {
  expect(listPageTexts('Dad says, “Sit. Stay.” I sit.')).toEqual([['Dad says, “Sit. Stay.”', 'I sit.']]);
});

test('wraps a sentence over the length limit', () => {
  expect(listPageTexts('a'.repeat(300))).toEqual([['a'.repeat(240), 'a'.repeat(60)]]);
});

test('removes characters that cannot be stored', () => {
  expect(listPageTexts('I\0 sit\ud800.')).toEqual([['I sit.']]);
});

test('returns no pages for blank text', () => {
  expect(parseStoryText(' \r\n\u200b')).toEqual({ title: null, pages: [] });
});

test('accepts 60 paragraphs', () => {
  expect(listPageTexts('I sit.\n\n'.repeat(60))).toHaveLength(60);
});

test('fills pages further when one paragraph would exceed 60 pages', () => {
  expect(listPageTexts('I sit. '.repeat(600))).toHaveLength(60);
});

test.each([
  ['61 paragraphs', 'I sit.\n\n'.repeat(61)],
  ['601 sentences', 'I sit. '.repeat(601)],
  ['several megabytes', 'I sit. '.repeat(1_000_000)],
])('throws StoryLimitError for %s', (_, text) => {
  expect(() => parseStoryText(text)).toThrow(new StoryLimitError('pageCount'));
});
