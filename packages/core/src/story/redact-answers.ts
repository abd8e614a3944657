import { createEmptyAnswers } from './answers-schema.ts';
import type { Story } from './story-schema.ts';

/** Removes the answers that are private to the owner. `readerName` and `ageBand` are kept. */
export function redactAnswers(story: Story): Story {
  const { readerName, ageBand } = story.answers;
  return { ...story, answers: { ...createEmptyAnswers(), readerName, ageBand } };
}
