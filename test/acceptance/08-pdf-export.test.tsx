import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { renderApp } from '../app/render-app.tsx';
import { pressButton } from '../app/user-actions.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';

async function exportEightPageStory(): Promise<FakeServices> {
  const story = createTestStory({ pages: range(1, 9).map((pageNumber) => createTestPage([`Step ${pageNumber}.`])) });
  const { services } = await renderApp({ url: `/story/${story.id}`, stories: [story] });
  await pressButton('Share');
  await pressButton('Share PDF');
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  return services;
}

test('a PDF named after the title opens in the share sheet', async () => {
  const { shareSheet } = await exportEightPageStory();

  expect(shareSheet.sharedFiles).toMatchObject([{ fileName: 'Going to the dentist.pdf', mimeType: 'application/pdf' }]);
});

// test/browser/pdf.spec.ts shows that each sheet element prints as one PDF page.
test('the PDF has a cover and the 8 pages', async () => {
  const { printer } = await exportEightPageStory();

  const sheets = printer.renderedJobs[0]?.html.split('<section class="sheet">').slice(1);
  expect(sheets).toEqual([
    expect.stringContaining('Going to the dentist</h1>'),
    ...range(1, 9).map((pageNumber) => expect.stringContaining(`Step ${pageNumber}.`)),
  ]);
});
