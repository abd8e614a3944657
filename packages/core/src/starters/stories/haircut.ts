import type { StarterDefinition } from '../starter-definition.ts';

export const HAIRCUT_STARTER: StarterDefinition = {
  id: '83982456-bf11-4da0-a0e0-8db7cb15afcc',
  title: 'Getting a haircut',
  situation: 'Getting a haircut',
  ageBand: '6-8',
  keywords: [
    'haircut',
    'hair cut',
    'cut hair',
    'hair trim',
    'trim hair',
    'barber',
    'barbershop',
    'hairdresser',
    'hair salon',
    'stylist',
    'hair clippers',
  ],
  pages: [
    {
      symbolIds: ['scissors', 'person-getting-haircut-medium-dark'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'My hair grows a tiny bit each day.'],
        ['descriptive', 'A haircut makes it shorter or gives it a new shape.'],
      ],
    },
    {
      symbolIds: ['barber-pole', 'mirror'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A barber or a stylist is a person whose job is cutting hair.'],
        ['descriptive', 'Their shop usually has big mirrors and chairs that go up and down.'],
      ],
    },
    {
      symbolIds: ['seat', 't-shirt'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'A cape keeps the cut hair off my clothes.'],
        ['directive', 'If the cape feels tight, I can ask for a towel instead.'],
      ],
    },
    {
      symbolIds: ['droplet', 'hair-pick'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The stylist may spray my hair with water and comb it.'],
        ['perspective', 'The spray feels cool, and the comb may pull a little.'],
      ],
    },
    {
      symbolIds: ['scissors', 'speaker-medium-volume'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Scissors make a snipping sound, and clippers buzz.'],
        ['descriptive', 'Hair has no feeling in it, but the skin on my head does.'],
        ['perspective', 'The buzzing may tickle or feel too strong.'],
      ],
    },
    {
      symbolIds: ['raised-hand-medium-dark', 'yo-yo'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Cutting is safer when my head is still, and my hands are free to fidget.'],
        ['directive', 'I can say “break, please” or lift my hand when I want to move.'],
        ['affirmative', 'It is okay for a haircut to take extra time.'],
      ],
    },
    {
      symbolIds: ['shower', 't-shirt'],
      tint: 'mint',
      sentences: [
        ['perspective', 'Little bits of hair may feel itchy on my neck.'],
        ['descriptive', 'A wash and a fresh shirt usually help.'],
      ],
    },
    {
      symbolIds: ['mirror', 'child-medium-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'In the mirror, my hair may look different.'],
        ['perspective', 'It may take a few days to get used to it.'],
        ['affirmative', 'I am still me.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What would I like to hold in my hands during my haircut?' },
};
