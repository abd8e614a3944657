import type { StarterDefinition } from '../starter-definition.ts';

export const TOILET_STARTER: StarterDefinition = {
  id: 'c253cf50-b006-4362-a392-4879bc5a2ed3',
  title: 'Using the toilet',
  situation: 'Learning to use the toilet',
  ageBand: '3-5',
  keywords: [
    'toilet',
    'toileting',
    'potty',
    'potty training',
    'bathroom',
    'restroom',
    'pee',
    'poop',
    'poo',
    'diaper',
    'loo',
  ],
  pages: [
    {
      symbolIds: ['toilet'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Everybody’s body makes pee and poop.'],
        ['descriptive', 'I am learning to put mine in the toilet.'],
      ],
    },
    {
      symbolIds: ['child-medium', 'thought-balloon'],
      tint: 'butter',
      sentences: [
        ['perspective', 'When pee or poop is ready, my belly or bottom may feel full.'],
        ['directive', 'I can tell or show my grown-up that it is toilet time.'],
      ],
    },
    {
      symbolIds: ['jeans', 'briefs'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'In the bathroom, my pants and underwear come down.'],
        ['descriptive', 'A stool under my feet helps me sit steady.'],
      ],
    },
    {
      symbolIds: ['toilet', 'open-book'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Sometimes pee or poop comes out, and it may make a splash.'],
        ['descriptive', 'Sometimes nothing comes out yet.'],
        ['affirmative', 'Both are okay.'],
      ],
    },
    {
      symbolIds: ['roll-of-paper'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Toilet paper wipes my skin clean, and my grown-up may help.'],
        ['descriptive', 'Then my underwear and pants come back up.'],
      ],
    },
    {
      symbolIds: ['toilet', 'speaker-medium-volume'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Flushing takes the pee, poop and paper away, and I stay right here.'],
        ['descriptive', 'The sound is loud, and then it stops.'],
        ['directive', 'I can cover my ears.'],
      ],
    },
    {
      symbolIds: ['soap', 'palms-up-together-medium'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Washing hands comes last.'],
        ['descriptive', 'Soap and water rinse the germs away.'],
      ],
    },
    {
      symbolIds: ['shorts', 'red-heart'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Sometimes pee or poop gets in my clothes, and my grown-up helps me change.'],
        ['affirmative', 'Accidents are okay.'],
        ['affirmative', 'Learning takes time.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find the toilet paper and the soap in the bathroom.' },
};
