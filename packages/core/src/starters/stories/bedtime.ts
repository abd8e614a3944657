import type { StarterDefinition } from '../starter-definition.ts';

export const BEDTIME_STARTER: StarterDefinition = {
  id: 'a4716738-00b8-451a-ab61-6acc1c64db91',
  title: 'Time for bed',
  situation: 'Going to bed and falling asleep',
  ageBand: '3-5',
  keywords: [
    'bedtime',
    'bed time',
    'go to bed',
    'stay in bed',
    'own bed',
    'ready for bed',
    'sleep',
    'asleep',
    'night routine',
    'nighttime',
    'the dark',
  ],
  pages: [
    {
      symbolIds: ['crescent-moon', 'bed'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'At the end of the day, it is time for bed.'],
        ['descriptive', 'Sleep helps my body rest and grow.'],
      ],
    },
    {
      symbolIds: ['t-shirt', 'toothbrush', 'toilet'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Most nights have the same steps.'],
        ['descriptive', 'First come pajamas, then brushing teeth, and then the toilet.'],
      ],
    },
    {
      symbolIds: ['open-book', 'musical-notes'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Next there may be a story or a quiet song.'],
        ['directive', 'I can pick something soft to keep with me.'],
      ],
    },
    {
      symbolIds: ['person-in-bed-medium-dark', 'red-heart'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'My grown-up says good night.'],
        ['perspective', 'Some children like a hug, and some like a wave.'],
      ],
    },
    {
      symbolIds: ['light-bulb', 'night-with-stars'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'The big light goes off, and a small light may stay on.'],
        ['descriptive', 'The things in my room are the same in the dark as in the day.'],
      ],
    },
    {
      symbolIds: ['teddy-bear', 'thought-balloon'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Sometimes sleep takes a while to come.'],
        ['directive', 'I can snuggle in and think about something I love.'],
        ['affirmative', 'It is okay to wiggle until I am comfortable.'],
      ],
    },
    {
      symbolIds: ['house', 'crescent-moon'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Sometimes people wake up in the night.'],
        ['descriptive', 'A grown-up is close by, even when I do not see them.'],
        ['directive', 'I can call them if I need help.'],
      ],
    },
    {
      symbolIds: ['sunrise', 'child-medium-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'After the night comes the morning.'],
        ['perspective', 'My grown-up is glad to see me.'],
      ],
    },
  ],
  activity: { type: 'breath', prompt: 'Let’s take three slow, sleepy breaths.', breathCount: 3 },
};
