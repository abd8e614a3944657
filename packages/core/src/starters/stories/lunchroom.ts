import type { StarterDefinition } from '../starter-definition.ts';

export const LUNCHROOM_STARTER: StarterDefinition = {
  id: '2f3fb2ce-8d79-4acb-a394-97c6f75a8e02',
  title: 'Lunch at school',
  situation: 'Eating lunch in the school lunchroom',
  ageBand: '6-8',
  keywords: [
    'lunchroom',
    'lunch room',
    'cafeteria',
    'canteen',
    'school lunch',
    'lunch at school',
    'eat at school',
    'lunchtime',
    'lunch',
  ],
  pages: [
    {
      symbolIds: ['sandwich', 'beverage-box'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'In the middle of the school day, my class goes to the lunchroom.'],
        ['descriptive', 'Food gives my body energy for the afternoon.'],
      ],
    },
    {
      symbolIds: ['bento-box', 'person-standing-medium'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Some children bring lunch from home.'],
        ['descriptive', 'Others wait in a line and get lunch on a tray.'],
      ],
    },
    {
      symbolIds: ['speaker-high-volume', 'nose-medium'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The lunchroom has many voices, scraping chairs and food smells.'],
        ['perspective', 'Sometimes that feels like too much.'],
        ['directive', 'I can wear headphones or ask for a quieter seat.'],
      ],
    },
    {
      symbolIds: ['chair', 'girl-dark'],
      tint: 'sky',
      sentences: [
        ['perspective', 'Some children like to talk while they eat, and some like to be quiet.'],
        ['affirmative', 'Both ways are fine.'],
      ],
    },
    {
      symbolIds: ['red-apple', 'cooked-rice'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'People eat different foods, and each person has their own lunch.'],
        ['affirmative', 'It is okay to like the same lunch every day.'],
      ],
    },
    {
      symbolIds: ['person-raising-hand-medium', 'glass-of-milk'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Adults in the lunchroom help with tight lids and spills.'],
        ['directive', 'I can raise my hand when I need one of them.'],
      ],
    },
    {
      symbolIds: ['wastebasket', 'bell'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'A bell or an adult tells us when lunch is over.'],
        ['descriptive', 'Trash goes in the trash can, and trays go back.'],
        ['descriptive', 'Then it is time for recess or class.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'Where would I feel most comfortable sitting at lunch?' },
};
