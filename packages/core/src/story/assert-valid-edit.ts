import { storySchema, type Story } from './story-schema.ts';

/** Throws if `edited` fails `storySchema`. `previous` is valid, so a keystroke needs only its own page parsed. */
export function assertValidEdit(previous: Story, edited: Story): void {
  // Only the whole list shows whether the id of an added page is unique.
  const hasSameIds = edited.pages.every(({ id }, pageIndex) => id === previous.pages[pageIndex]?.id);
  const changedPages = edited.pages.filter((page, pageIndex) => page !== previous.pages[pageIndex]);
  storySchema.parse(hasSameIds ? { ...edited, pages: changedPages } : edited);
}
