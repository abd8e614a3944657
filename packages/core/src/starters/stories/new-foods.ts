import type { StarterDefinition } from '../starter-definition.ts';

export const NEW_FOODS_STARTER: StarterDefinition = {
  id: '6e4e8078-702e-4439-aef3-e6ce30f7e580',
  title: 'Exploring a new food',
  situation: 'Trying new foods',
  ageBand: '3-5',
  keywords: [
    'new food',
    'try food',
    'taste food',
    'different food',
    'picky',
    'fussy eater',
    'fussy eating',
    'vegetable',
    'veggie',
    'food aversion',
  ],
  pages: [
    {
      symbolIds: ['broccoli', 'strawberry'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'There are foods that I know well.'],
        ['descriptive', 'There are also foods that are new to me.'],
      ],
    },
    {
      symbolIds: ['fork-and-knife-with-plate'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Sometimes a new food is on the table, next to a food that I know.'],
        ['descriptive', 'It may have its own little plate.'],
      ],
    },
    {
      symbolIds: ['thinking-face'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'I may feel curious about it, or I may feel unsure.'],
        ['perspective', 'Many people need time to get used to a new food.'],
      ],
    },
    {
      symbolIds: ['eyes', 'carrot'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'There are many ways to learn about a food without eating it.'],
        ['directive', 'I can look at its color and its shape.'],
      ],
    },
    {
      symbolIds: ['nose-medium-light', 'hand-with-fingers-splayed-medium-light'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'My nose finds out how it smells.'],
        ['descriptive', 'My fingers or my fork find out if it is soft or crunchy.'],
      ],
    },
    {
      symbolIds: ['tongue', 'cup-with-straw'],
      tint: 'sky',
      sentences: [
        ['directive', 'If I feel ready, I can try a lick or a tiny bite.'],
        ['affirmative', 'It is okay to spit it into a napkin.'],
      ],
    },
    {
      symbolIds: ['thumbs-up-medium-light', 'thumbs-down-medium-light'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'I may like it, or I may not.'],
        ['affirmative', 'It is okay to say “no, thank you.”'],
      ],
    },
    {
      symbolIds: ['child-medium-light', 'bread'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'The foods that I know are still there for me.'],
        ['descriptive', 'The new food may come back another day.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find a food in the kitchen that is a color you like. Just looking is enough.' },
};
