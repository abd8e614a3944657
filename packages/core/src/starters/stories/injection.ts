import type { StarterDefinition } from '../starter-definition.ts';

export const INJECTION_STARTER: StarterDefinition = {
  id: 'd78d03d7-4355-4831-ae2c-42b3d169650a',
  title: 'Getting a shot',
  situation: 'Getting a shot or a vaccine',
  ageBand: '6-8',
  keywords: [
    'shot',
    'get shot',
    'flu shot',
    'injection',
    'vaccine',
    'vaccination',
    'vaccinated',
    'immunization',
    'needle',
    'jab',
  ],
  pages: [
    {
      symbolIds: ['adhesive-bandage', 'flexed-biceps-light'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'A vaccine is medicine that teaches my body to stop some germs.'],
        ['descriptive', 'Many vaccines are given as a shot.'],
      ],
    },
    {
      symbolIds: ['health-worker-medium-dark', 'syringe'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A nurse gives the shot with a thin needle, usually near the top of my arm.'],
        ['perspective', 'Many people feel nervous before a shot, even adults.'],
      ],
    },
    {
      symbolIds: ['teddy-bear', 'musical-notes'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'My grown-up stays close to me.'],
        ['directive', 'I can hold a toy, listen to music or watch a video.'],
        ['directive', 'I can ask the nurse to tell me before it starts.'],
      ],
    },
    {
      symbolIds: ['droplet'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'First, the nurse cleans a small spot on my skin.'],
        ['perspective', 'The wipe feels cold and wet, and it may smell strong.'],
      ],
    },
    {
      symbolIds: ['face-exhaling'],
      tint: 'sky',
      sentences: [
        ['perspective', 'The shot may hurt like a pinch for a few seconds.'],
        ['descriptive', 'It is quicker when my arm is loose and resting.'],
        ['directive', 'I can blow out one long, slow breath.'],
      ],
    },
    {
      symbolIds: ['people-hugging'],
      tint: 'butter',
      sentences: [
        ['perspective', 'Some people like to watch, and some like to look away.'],
        ['affirmative', 'It is okay to cry or to say “ouch.”'],
      ],
    },
    {
      symbolIds: ['adhesive-bandage'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The needle comes out, and the nurse may put on a bandage.'],
        ['descriptive', 'Sometimes there is more than one shot.'],
      ],
    },
    {
      symbolIds: ['child-light', 'house'],
      tint: 'mint',
      sentences: [
        ['perspective', 'My arm may feel sore for a day or two.'],
        ['directive', 'I can tell my grown-up how my body feels.'],
        ['descriptive', 'While I rest and play, the vaccine starts to work.'],
      ],
    },
  ],
  activity: { type: 'breath', prompt: 'Let’s practice long, slow breaths, like blowing bubbles.', breathCount: 3 },
};
