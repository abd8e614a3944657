import type { StarterDefinition } from '../starter-definition.ts';

export const DROP_OFF_STARTER: StarterDefinition = {
  id: '251cdc0f-78e2-4572-a3f3-9ea05638a591',
  title: 'Goodbye for now',
  situation: 'Saying goodbye at school drop-off',
  ageBand: '3-5',
  keywords: [
    'drop off',
    'dropoff',
    'goodbye at school',
    'goodbye at preschool',
    'separation anxiety',
    'daycare',
    'day care',
  ],
  pages: [
    {
      symbolIds: ['waving-hand-medium', 'backpack'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'On school days, my grown-up brings me to my class.'],
        ['descriptive', 'This is called drop-off.'],
      ],
    },
    {
      symbolIds: ['teacher-dark', 'backpack'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'My teacher is there to say hello.'],
        ['descriptive', 'My bag and my coat go in their place.'],
      ],
    },
    {
      symbolIds: ['people-hugging'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Then it is time for goodbye.'],
        ['directive', 'I can choose a hug, a high five or a wave.'],
      ],
    },
    {
      symbolIds: ['door', 'briefcase'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'My grown-up goes to do grown-up jobs.'],
        ['descriptive', 'I stay at school, and my teachers take care of me.'],
      ],
    },
    {
      symbolIds: ['crying-face', 'teddy-bear'],
      tint: 'butter',
      sentences: [
        ['perspective', 'I may feel sad and miss my grown-up.'],
        ['affirmative', 'It is okay to cry.'],
        ['directive', 'I can hold a photo or something soft from home.'],
      ],
    },
    {
      symbolIds: ['artist-palette', 'red-apple'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'At school there are toys, stories and snacks.'],
        ['perspective', 'Sad feelings usually get smaller after a while.'],
      ],
    },
    {
      symbolIds: ['red-heart', 'thought-balloon'],
      tint: 'mint',
      sentences: [['perspective', 'My grown-up loves me when we are together and when we are apart.']],
    },
    {
      symbolIds: ['child-medium', 'house'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'At pickup time, one of my grown-ups comes to get me.'],
        ['descriptive', 'Then we say hello again.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'How would I like to say goodbye: a hug, a high five, a wave or my own way?' },
};
