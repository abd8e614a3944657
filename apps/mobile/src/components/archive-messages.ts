import { ArchiveError } from '@social-story/core/export/archive-error.ts';
import { getMaxEntryBytes, MAX_ARCHIVED_PAGE_COUNT } from '@social-story/core/export/archive/archive-format.ts';
import type { MissingMedia } from '@social-story/core/export/archive/missing-media.ts';
import { MAX_ENTRY_COUNT } from '@social-story/core/export/zip/list-zip-entries.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';

const MAX_LISTED_COUNT = 5;

function describeEntry(path: string): string {
  if (/\.json$/i.test(path)) {
    return 'The text';
  }
  return /\.m4a$/i.test(path) ? 'A narration' : 'A picture';
}

function describeArchiveError({ code, subject }: ArchiveError): string {
  switch (code) {
    case 'not_zip':
      return "This isn't a story file or a backup. Those are .zip files made by this app.";
    case 'no_story':
      return 'This file has no story from this app in it.';
    case 'truncated':
      return 'This file is incomplete. Download it again, or ask for a new copy.';
    case 'corrupt':
      return 'This file is damaged. Download it again, or ask for a new copy.';
    case 'encrypted':
      return 'This file has a password. Ask for a copy without one.';
    case 'unsupported_compression':
      return "This file uses a kind of compression that the app can't open. Ask for the original file.";
    case 'unsafe_path':
      return "This file isn't safe to open, because it points to a place outside itself.";
    case 'too_many_entries':
      return `This file holds more than ${MAX_ENTRY_COUNT.toLocaleString('en-US')} items, which is the limit.`;
    case 'entry_too_large':
      return `${describeEntry(subject)} in this file is too large. The limit is ${getMaxEntryBytes(subject) / 1e6} MB.`;
    case 'story_too_large':
      return `“${subject}” is too long for a file. The limit is ${MAX_ARCHIVED_PAGE_COUNT} pages and ${STORY_LIMITS.documentBytes / 1e6} MB of text.`;
    case 'archive_too_large':
      return 'A backup can hold up to 4 GB. Use sync to move your stories, or send each as a story file.';
    case 'newer_version':
      return 'This file was made by a newer version of the app. Update the app, then try again.';
    case 'invalid_encoding':
      return "The story.json in this file isn't saved as UTF-8. Save it as UTF-8, or use the original file.";
    case 'invalid_json':
      return "The story.json in this file is damaged or isn't a story. Use the original file.";
    case 'invalid_field':
      return `The story.json in this file has a missing, wrong or too long value at “${subject}”.`;
  }
}

/** The user's wording for a failed export or import. */
export function getFileErrorMessage(error: Error): string {
  return error instanceof ArchiveError
    ? describeArchiveError(error)
    : "Couldn't finish. Check that this device has free space, then try again.";
}

function describePages({ kind, pageNumbers }: MissingMedia): string {
  return pageNumbers.length === 1
    ? `the ${kind} on page ${pageNumbers.join()}`
    : `the ${kind}s on pages ${pageNumbers.join(', ')}`;
}

/** Such as "the pictures on pages 1, 2 and the narration on page 3". */
export function formatMissingMedia(missingMedia: MissingMedia[]): string {
  return missingMedia.map(describePages).join(' and ');
}

/** One line for each item, with its story's title. */
export function formatMissingMediaByStory(missingMedia: MissingMedia[]): string {
  const lines = missingMedia.slice(0, MAX_LISTED_COUNT).map((item) => `“${item.storyTitle}”: ${describePages(item)}`);
  const unlistedCount = missingMedia.length - lines.length;
  return (unlistedCount > 0 ? [...lines, `and ${unlistedCount} more`] : lines).join('\n');
}
