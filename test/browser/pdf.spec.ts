import { readFileSync } from 'node:fs';
import { expect, test, type Page as BrowserPage } from '@playwright/test';
import { buildPrintHtml } from '@social-story/core/export/print/build-print-html.ts';
import { getPaperSize } from '@social-story/core/export/print/paper-size.ts';
import type { PrintLayout } from '@social-story/core/export/print/print-layout.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { PageImage } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { loadSymbolCatalog } from '@social-story/core/symbols/load-symbol-catalog.ts';
import { range } from 'es-toolkit';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';

const FONT_PACKAGE = '@expo-google-fonts/atkinson-hyperlegible-next';
const PHOTO = { source: 'photo', id: crypto.randomUUID(), width: 400, height: 300 } satisfies PageImage;
const LAYOUTS: PrintLayout[] = ['pages', 'cards'];

function readFont(weightName: string): string {
  const url = import.meta.resolve(`${FONT_PACKAGE}/${weightName}/AtkinsonHyperlegibleNext_${weightName}.ttf`);
  return readFileSync(new URL(url), 'base64');
}

async function printStory(page: BrowserPage, story: Story, layout: PrintLayout, region = 'US'): Promise<Uint8Array> {
  const catalog = await loadSymbolCatalog();
  const jpegUri = await page.evaluate(
    ({ width, height }) => Object.assign(document.createElement('canvas'), { width, height }).toDataURL('image/jpeg'),
    PHOTO,
  );
  const html = buildPrintHtml(story, {
    layout,
    paperSize: getPaperSize(region),
    fonts: { regular: readFont('500Medium'), bold: readFont('700Bold') },
    jpegsByImageId: new Map([[PHOTO.id, jpegUri.replace('data:image/jpeg;base64,', '')]]),
    getSymbolSvg: (symbolId) => catalog.getSvg(symbolId),
  });
  await page.setContent(html);
  return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
}

async function listSheetTexts(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(pdf);
  return text.map((sheetText) => sheetText.replaceAll('\n', ' ').normalize('NFKC'));
}

function createEightPageStory(): Story {
  const pages = range(1, 9).map((pageNumber) =>
    createTestPage([`Step ${pageNumber}.`], {
      image: pageNumber % 2 === 1 ? PHOTO : { source: 'symbol', symbolIds: ['tooth', 'toothbrush'], tint: 'sky' },
      activity: pageNumber === 1 ? { type: 'question', prompt: 'What helps?' } : null,
    }),
  );
  return createTestStory({ pages });
}

for (const region of ['US', 'GB']) {
  test(`prints a numbered sheet for the cover, each page and each activity in ${region}`, async ({ page }) => {
    const pdf = await printStory(page, createEightPageStory(), 'pages', region);

    expect(await listSheetTexts(pdf)).toEqual([
      'Going to the dentist 1 / 10',
      ...range(1, 9).map((pageNumber) => `Step ${pageNumber}. ${pageNumber + 1} / 10`),
      'What helps? 10 / 10',
    ]);
  });

  test(`prints four numbered cards a sheet in ${region}`, async ({ page }) => {
    const pdf = await printStory(page, createEightPageStory(), 'cards', region);

    expect(await listSheetTexts(pdf)).toEqual([
      'Going to the dentist 1 / 10 Step 1. 2 / 10 Step 2. 3 / 10 Step 3. 4 / 10',
      'Step 4. 5 / 10 Step 5. 6 / 10 Step 6. 7 / 10 Step 7. 8 / 10',
      'Step 8. 9 / 10 What helps? 10 / 10',
    ]);
  });
}

for (const [region, width, height] of [
  ['US', 612, 792],
  ['GB', 595, 842],
] as const) {
  test(`uses paper of ${width} × ${height} pt in ${region}`, async ({ page }) => {
    const pdf = await getDocumentProxy(await printStory(page, createTestStory(), 'pages', region));

    expect((await pdf.getPage(1)).view.map(Math.round)).toEqual([0, 0, width, height]);
  });
}

for (const text of ['<script>alert(1)</script>', '</title></style><b>', 'Mom & Dad &amp; "me"', 'I smile 😀']) {
  test(`prints ${text} as text in a title, a sentence and an activity`, async ({ page }) => {
    const pages = [createTestPage([text], { activity: { type: 'question', prompt: text } })];

    const sheetTexts = await listSheetTexts(await printStory(page, createTestStory({ title: text, pages }), 'pages'));

    // A line may wrap anywhere, so spaces are not compared.
    expect(sheetTexts.map((sheetText) => sheetText.replaceAll(' ', ''))).toEqual(
      range(1, 4).map((sheetNumber) => `${text.replaceAll(' ', '')}${sheetNumber}/3`),
    );
  });
}

test('prints Arabic from right to left', async ({ page }) => {
  const text = 'أنا أحب مدرستي.';
  const story = createTestStory({ language: 'ar', pages: [createTestPage([text])] });

  const [, sheetText] = await listSheetTexts(await printStory(page, story, 'pages'));

  // A PDF lists glyphs from left to right.
  expect(sheetText).toBe(`${[...text].reverse().join('')} 2 / 2`);
});

test('embeds a photo at its full resolution', async ({ page }) => {
  const pdf = await printStory(page, createEightPageStory(), 'pages');

  expect(await extractImages(pdf, 2)).toMatchObject([{ width: 400, height: 300 }]);
});

test("embeds the app's font and no other", async ({ page }) => {
  const pdf = await printStory(page, createEightPageStory(), 'pages');

  const fontNames = Buffer.from(pdf)
    .toString('latin1')
    .match(/(?<=\/FontName \/\w{6}\+)[\w-]+/g);
  expect(fontNames?.sort()).toEqual(['AtkinsonHyperlegibleNext-Bold', 'AtkinsonHyperlegibleNext-Medium']);
});

test('makes no network request', async ({ page }) => {
  const requestedUrls: string[] = [];
  await page.route('**', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  const { pages } = createEightPageStory();
  const story = createTestStory({ pages: [...pages, createTestPage(['<img src="https://pictures.invalid/a.png">'])] });

  await printStory(page, story, 'pages');

  expect(requestedUrls).toEqual([]);
});

test('draws a dashed cut line round each card, with a blank edge inside it', async ({ page }) => {
  await printStory(page, createTestStory(), 'cards');

  await expect(page.getByRole('article').first()).toHaveCSS('border-style', 'dashed');
  await expect(page.getByRole('article').first()).toHaveCSS('padding', '24px');
});

const LONG_TEXT_UNITS = {
  'ordinary words': 'I wait for my turn. ',
  'one long word': 'W',
  'words that fill half a line': 'abcdeghnopqubdeghno ',
  Chinese: '我去看牙医',
  Arabic: 'أنا أحب مدرستي ',
  Tamil: 'நான் பள்ளிக்கு போகிறேன் ',
  emoji: '😀',
};

for (const layout of LAYOUTS) {
  for (const [name, unit] of Object.entries(LONG_TEXT_UNITS)) {
    test(`clips nothing of the longest pages of ${name} in the ${layout} layout`, async ({ page }) => {
      const pages = [40, 120, STORY_LIMITS.sentenceLength].map((length) =>
        createTestPage(
          range(STORY_LIMITS.sentencesPerPage).map(() => ''.padEnd(length, unit)),
          {
            image: PHOTO,
            activity: { type: 'breath', prompt: ''.padEnd(STORY_LIMITS.activityPromptLength, unit), breathCount: 10 },
          },
        ),
      );
      const story = createTestStory({ title: ''.padEnd(STORY_LIMITS.titleLength, unit), pages });

      const sheetTexts = await listSheetTexts(await printStory(page, story, layout));

      const overflowsPx = await page
        .locator('.content, .picture')
        .evaluateAll((boxes) =>
          boxes.flatMap((box) => [box.scrollHeight - box.clientHeight, box.scrollWidth - box.clientWidth]),
        );
      // A tall fallback font reaches a few pixels into the padding above the number.
      expect(Math.max(...overflowsPx)).toBeLessThan(5);
      await expect(page.locator('.sheet')).toHaveCount(sheetTexts.length);
    });
  }
}
