import { ArchiveError, type ArchiveErrorCode } from '@social-story/core/export/archive-error.ts';
import { formatMissingMediaByStory, getFileErrorMessage } from './archive-messages.ts';

test.each<[ArchiveErrorCode, string, string]>([
  ['truncated', '', 'This file is incomplete.'],
  ['not_zip', '', "This isn't a story file or a backup."],
  ['no_story', '', 'This file has no story from this app in it.'],
  ['newer_version', 'story.json', 'made by a newer version of the app'],
  ['unsafe_path', '../a', 'points to a place outside itself'],
  ['entry_too_large', 'Dentist/STORY.JSON', 'The text in this file is too large. The limit is 1 MB.'],
  ['entry_too_large', 'media/a.jpg', 'A picture in this file is too large. The limit is 1.5 MB.'],
  ['entry_too_large', 'media/a.m4a', 'A narration in this file is too large. The limit is 5 MB.'],
  ['invalid_field', 'pages.0.id', 'value at “pages.0.id”'],
])('names the cause of %s at %j', (code, subject, expected) => {
  expect(getFileErrorMessage(new ArchiveError(code, subject))).toContain(expected);
});

test('lists five items of missing media and counts the rest', () => {
  const missingMedia = [...'ABCDEFG'].map((storyTitle) => ({ storyTitle, kind: 'picture' as const, pageNumbers: [2] }));

  expect(formatMissingMediaByStory(missingMedia).split('\n').slice(4)).toEqual([
    '“E”: the picture on page 2',
    'and 2 more',
  ]);
});
