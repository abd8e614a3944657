import { randomUUID } from 'node:crypto';
import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import type { ImageFile } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { createTestPage, createTestStory } from './create-test-story.ts';

export interface MediaStory {
  story: Story;
  /** File content by file name, in page order. */
  media: Map<string, Uint8Array>;
}

function createImageFile(): ImageFile {
  return { id: randomUUID(), width: 4, height: 3 };
}

/** Four pages: a photo with narration, a generated picture, a cutout and a symbol. Each file holds its own name. */
export function createMediaStory(overrides: Partial<Story> = {}): MediaStory {
  const story = createTestStory({
    answers: {
      place: 'Park Road Dental',
      people: ['Mom'],
      steps: ['I sit in the big chair'],
      hard: 'The bright light',
      helps: 'Sunglasses',
      readerName: 'Zoë',
      ageBand: '3-5',
    },
    pages: [
      createTestPage(['This is my dentist.'], {
        image: { source: 'photo', ...createImageFile() },
        narration: { id: randomUUID(), durationMs: 2000 },
        activity: { type: 'find', prompt: 'Find the dentist.' },
      }),
      createTestPage(['The chair moves.'], {
        image: { source: 'generated', prompt: 'A dental chair', ...createImageFile() },
        activity: { type: 'question', prompt: 'What moves?' },
      }),
      createTestPage(['My teddy comes too.'], {
        image: { source: 'cutout', cutout: createImageFile(), ...createImageFile() },
      }),
      createTestPage(['Then we go to the café.'], {
        image: { source: 'symbol', symbolIds: ['tooth'], tint: 'sky' },
        activity: { type: 'breath', prompt: 'I breathe slowly.', breathCount: 3 },
      }),
    ],
    ...overrides,
  });
  const media = new Map(listMediaFileNames(story).map((name) => [name, new Uint8Array(Buffer.from(name))]));
  return { story, media };
}

/** Removes the files whose names end in `extension`. */
export function omitMedia({ story, media }: MediaStory, extension: string): MediaStory {
  return { story, media: new Map([...media].filter(([fileName]) => !fileName.endsWith(extension))) };
}
