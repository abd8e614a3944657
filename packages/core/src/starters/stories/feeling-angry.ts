import type { StarterDefinition } from '../starter-definition.ts';

export const FEELING_ANGRY_STARTER: StarterDefinition = {
  id: 'ebe1d6a7-c838-4d97-aa23-b10cc382b4a1',
  title: 'When I feel angry',
  situation: 'Feeling angry',
  ageBand: '6-8',
  keywords: [
    'angry',
    'anger',
    'mad',
    'frustrated',
    'frustration',
    'temper',
    'tantrum',
    'big feelings',
    'calm down',
    'hitting',
  ],
  pages: [
    {
      symbolIds: ['angry-face'],
      tint: 'peach',
      sentences: [
        ['perspective', 'All people feel angry sometimes.'],
        ['perspective', 'I may feel angry when something is unfair, too hard or not what I expected.'],
      ],
    },
    {
      symbolIds: ['hot-face', 'beating-heart'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'My body gives me clues.'],
        ['perspective', 'My face may feel hot, my hands may feel tight, and my heart may beat fast.'],
      ],
    },
    {
      symbolIds: ['red-heart'],
      tint: 'lilac',
      sentences: [
        ['affirmative', 'It is okay to feel angry.'],
        ['affirmative', 'I am loved when I am angry, too.'],
      ],
    },
    {
      symbolIds: ['person-running-medium-dark', 'couch-and-lamp'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Anger brings a lot of energy, and there are ways to use it that hurt no one.'],
        ['directive', 'I can stomp my feet, push on a wall or squeeze a pillow.'],
      ],
    },
    {
      symbolIds: ['tent', 'face-exhaling'],
      tint: 'sky',
      sentences: [
        ['perspective', 'Sometimes I want to be alone, and sometimes I want someone near me.'],
        ['directive', 'I can go to a quiet place and breathe slowly.'],
      ],
    },
    {
      symbolIds: ['hourglass-not-done'],
      tint: 'butter',
      sentences: [
        ['perspective', 'Talking may be hard while the feeling is big.'],
        ['descriptive', 'Anger usually gets smaller after some time.'],
      ],
    },
    {
      symbolIds: ['speech-balloon', 'crayon'],
      tint: 'peach',
      sentences: [
        ['directive', 'When I am ready, I can tell, draw or show what happened.'],
        ['perspective', 'My grown-up wants to understand.'],
      ],
    },
    {
      symbolIds: ['child-medium-dark', 'relieved-face'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Then there are two of us to work on the problem.'],
        ['perspective', 'Afterward I may feel tired, or I may feel ready to play.'],
      ],
    },
  ],
  activity: {
    type: 'breath',
    prompt: 'Let’s breathe in slowly, and blow out as if we are cooling hot soup.',
    breathCount: 4,
  },
};
