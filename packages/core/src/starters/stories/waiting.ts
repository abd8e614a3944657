import type { StarterDefinition } from '../starter-definition.ts';

export const WAITING_STARTER: StarterDefinition = {
  id: '24a6ddd2-4d68-4de9-aacc-8ae2b0badd5f',
  title: 'While I wait',
  situation: 'Waiting for something',
  ageBand: '3-5',
  keywords: ['wait', 'wait in line', 'stand in line', 'patience', 'be patient', 'being patient', 'queue'],
  pages: [
    {
      symbolIds: ['hourglass-not-done'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Some things happen right now, and some things happen later.'],
        ['descriptive', 'The time in between is called waiting.'],
      ],
    },
    {
      symbolIds: ['shopping-cart', 'playground-slide'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'People wait at the store and at the slide.'],
        ['descriptive', 'They wait for food to cook.'],
        ['descriptive', 'Grown-ups wait too.'],
      ],
    },
    {
      symbolIds: ['neutral-face'],
      tint: 'peach',
      sentences: [
        ['perspective', 'Waiting may feel long and boring.'],
        ['perspective', 'My body may feel wiggly.'],
        ['affirmative', 'It is okay not to like waiting.'],
      ],
    },
    {
      symbolIds: ['timer-clock'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Some waits are short, and some are long.'],
        ['directive', 'I can ask, “How long?”'],
        ['perspective', 'Sometimes my grown-up knows, and sometimes they are not sure.'],
      ],
    },
    {
      symbolIds: ['musical-notes', 'teddy-bear'],
      tint: 'mint',
      sentences: [
        ['perspective', 'A wait often feels shorter with something to do.'],
        ['directive', 'I can hum a song, hold a toy or look for colors.'],
      ],
    },
    {
      symbolIds: ['raising-hands-light', 'footprints'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Moving helps some people wait.'],
        ['affirmative', 'It is okay to wiggle, flap or march next to my grown-up.'],
      ],
    },
    {
      symbolIds: ['hourglass-done', 'child-light'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Then someone says, “It is time!”'],
        ['descriptive', 'The waiting is over.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Here is a waiting game. Let’s find three things that are blue.' },
};
