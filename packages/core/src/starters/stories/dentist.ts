import type { StarterDefinition } from '../starter-definition.ts';

export const DENTIST_STARTER: StarterDefinition = {
  id: 'd6937889-d55d-4974-aa95-a6a412e8d353',
  title: 'Going to the dentist',
  situation: 'Going to the dentist for a checkup',
  ageBand: '6-8',
  keywords: ['dentist', 'dental', 'hygienist', 'teeth cleaning', 'teeth cleaned', 'cavity', 'dental checkup'],
  pages: [
    {
      symbolIds: ['tooth'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A dentist is a doctor who takes care of teeth.'],
        ['descriptive', 'Sometimes I visit the dentist for a checkup.'],
      ],
    },
    {
      symbolIds: ['couch-and-lamp', 'teddy-bear'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The visit usually starts in a waiting room.'],
        ['descriptive', 'My grown-up stays with me, and a toy from home may come too.'],
        ['descriptive', 'Someone says my name when it is my turn.'],
      ],
    },
    {
      symbolIds: ['seat'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'The dentist has a big chair that moves up and leans back.'],
        ['perspective', 'Leaning back may feel strange at first.'],
      ],
    },
    {
      symbolIds: ['light-bulb', 'sunglasses'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'A bright light helps the dentist see inside my mouth.'],
        ['directive', 'If it is too bright, I can wear sunglasses or close my eyes.'],
      ],
    },
    {
      symbolIds: ['health-worker-dark', 'tooth'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'The dentist wears gloves and a mask, and counts my teeth with a tiny mirror.'],
        ['directive', 'I will try to open my mouth wide for the counting.'],
      ],
    },
    {
      symbolIds: ['toothbrush', 'droplet'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A small spinning brush cleans my teeth, and a straw sucks up the water.'],
        ['descriptive', 'These tools buzz and slurp.'],
        ['perspective', 'The toothpaste may feel gritty.'],
      ],
    },
    {
      symbolIds: ['raised-hand-medium'],
      tint: 'peach',
      sentences: [
        ['directive', 'I can raise my hand if something hurts or I want a break.'],
        ['descriptive', 'A raised hand tells the dentist to stop.'],
        ['affirmative', 'It is okay to need a break.'],
      ],
    },
    {
      symbolIds: ['child-medium', 'sparkles'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'At the end, the chair comes back down and the visit is over.'],
        ['affirmative', 'Taking care of my teeth is a good thing to do.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What would I like to bring with me to the dentist?' },
};
