import type { StarterDefinition } from '../starter-definition.ts';

export const BRUSHING_TEETH_STARTER: StarterDefinition = {
  id: '62a0bab2-82e3-417a-a344-6efdbe896789',
  title: 'Brushing my teeth',
  situation: 'Brushing teeth in the morning and at night',
  ageBand: '3-5',
  keywords: [
    'brush teeth',
    'teeth brushing',
    'tooth brushing',
    'toothbrushing',
    'toothbrush',
    'toothpaste',
    'clean teeth',
    'floss',
  ],
  pages: [
    {
      symbolIds: ['toothbrush', 'sparkles'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'My teeth help me bite and chew.'],
        ['descriptive', 'Brushing keeps them clean and strong.'],
      ],
    },
    {
      symbolIds: ['sun', 'crescent-moon'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Tiny bits of food stick to teeth.'],
        ['descriptive', 'Most people brush them away in the morning and before bed.'],
      ],
    },
    {
      symbolIds: ['toothbrush', 'strawberry'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'A little toothpaste goes on my brush, about the size of a pea.'],
        ['perspective', 'Some people like mint, and some like fruit or no flavor at all.'],
      ],
    },
    {
      symbolIds: ['tooth', 'bubbles'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'The brush makes small circles on my top teeth and my bottom teeth.'],
        ['descriptive', 'It goes on the outsides, the insides and the bumpy parts.'],
        ['descriptive', 'My grown-up helps me reach the back.'],
      ],
    },
    {
      symbolIds: ['raised-hand-dark'],
      tint: 'butter',
      sentences: [
        ['perspective', 'The brush may feel tickly or scratchy.'],
        ['directive', 'I can hold up my hand for a rest.'],
        ['affirmative', 'It is okay to brush a few teeth at a time.'],
      ],
    },
    {
      symbolIds: ['musical-notes', 'timer-clock'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Brushing takes about two minutes.'],
        ['descriptive', 'A song or a timer shows when it is finished.'],
      ],
    },
    {
      symbolIds: ['potable-water'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Toothpaste makes foam in my mouth.'],
        ['directive', 'I will try to spit the foam into the sink.'],
      ],
    },
    {
      symbolIds: ['child-dark', 'tooth'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Then my toothbrush goes back in its place.'],
        ['perspective', 'My clean teeth may feel smooth on my tongue.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'Which song would I like to hear while I brush?' },
};
