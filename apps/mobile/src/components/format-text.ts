import type { Account } from '@social-story/core/api/account.ts';
import type { AgeBand } from '@social-story/core/story/answers-schema.ts';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatStoryCount(storyCount: number): string {
  return formatCount(storyCount, 'story', 'stories');
}

export function formatAgeBand(ageBand: AgeBand): string {
  return ageBand.replace('-', '–');
}

export function formatCredits({ storyCredits, pictureCredits }: Account): string {
  return `${formatStoryCount(storyCredits)}, ${formatCount(pictureCredits, 'picture')}`;
}
