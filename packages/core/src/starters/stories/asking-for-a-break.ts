import type { StarterDefinition } from '../starter-definition.ts';

export const ASKING_FOR_A_BREAK_STARTER: StarterDefinition = {
  id: 'ca836c63-5461-4c91-aacd-9e9e52d7426d',
  title: 'Asking for a break',
  situation: 'Asking for a break',
  ageBand: '9-12',
  keywords: [
    'break card',
    'ask for break',
    'need break',
    'take break',
    'sensory break',
    'movement break',
    'brain break',
    'overwhelmed',
    'meltdown',
    'calm corner',
  ],
  pages: [
    {
      symbolIds: ['pause-button', 'raised-hand-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'A break is a short rest from work, noise or people.'],
        ['descriptive', 'Athletes, teachers and astronauts all take breaks.'],
      ],
    },
    {
      symbolIds: ['low-battery', 'yawning-face'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'My body often gives signs when it needs one.'],
        ['perspective', 'I may feel restless or tired, or words may get hard to understand.'],
      ],
    },
    {
      symbolIds: ['person-raising-hand-dark', 'speech-balloon'],
      tint: 'sky',
      sentences: [
        ['perspective', 'Other people may not know how I feel inside.'],
        ['directive', 'I can say, “I need a break,” or use a card, a sign or a device.'],
        ['affirmative', 'All of these ways of asking are okay.'],
      ],
    },
    {
      symbolIds: ['teacher-medium', 'timer-clock'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'The adult usually tells me where to go and for how long.'],
        ['descriptive', 'Sometimes it takes a minute to find a safe place.'],
      ],
    },
    {
      symbolIds: ['person-walking-dark', 'headphone'],
      tint: 'peach',
      sentences: [
        ['perspective', 'Some people like to walk, stretch or swing during a break.'],
        ['perspective', 'Others like to sit somewhere dim and quiet.'],
        ['directive', 'I can try different things to learn what helps me.'],
      ],
    },
    {
      symbolIds: ['hourglass-done'],
      tint: 'butter',
      sentences: [
        ['perspective', 'After a few minutes, I may feel ready to go back.'],
        ['directive', 'If I am not ready, I can ask for more time or for help with the hard part.'],
      ],
    },
    {
      symbolIds: ['relieved-face'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A break is not a punishment or a prize.'],
        ['affirmative', 'Noticing what I need is an important skill.'],
      ],
    },
  ],
  activity: {
    type: 'question',
    prompt: 'How would I like to ask for a break: with words, a card, a sign or a device?',
  },
};
