import type { StarterDefinition } from '../starter-definition.ts';

export const DOCTOR_STARTER: StarterDefinition = {
  id: 'c429c46e-b885-4185-ab54-9f1c6219b810',
  title: 'A checkup with the doctor',
  situation: 'Going to the doctor for a checkup',
  ageBand: '3-5',
  keywords: ['doctor', 'dr', 'pediatrician', 'checkup', 'check up', 'clinic', 'a physical', 'well visit', 'gp'],
  pages: [
    {
      symbolIds: ['stethoscope'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Doctors help people take care of their bodies.'],
        ['descriptive', 'At a checkup, the doctor sees how I am growing.'],
      ],
    },
    {
      symbolIds: ['chair', 'open-book'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'My grown-up comes with me.'],
        ['descriptive', 'We may sit in the waiting room until a nurse says my name.'],
      ],
    },
    {
      symbolIds: ['straight-ruler', 'child-dark'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'The nurse finds out how tall I am and how much I weigh.'],
        ['descriptive', 'A soft band may squeeze my arm, and then it lets go.'],
      ],
    },
    {
      symbolIds: ['woman-health-worker-medium-light', 'red-heart'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'The doctor listens to my heart with a stethoscope.'],
        ['perspective', 'It may feel cold on my skin.'],
      ],
    },
    {
      symbolIds: ['flashlight', 'ear-dark'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'A little light helps the doctor look in my ears, eyes and mouth.'],
        ['descriptive', 'The doctor may press gently on my belly.'],
        ['descriptive', 'My grown-up stays in the room.'],
      ],
    },
    {
      symbolIds: ['speech-balloon', 'raised-hand-dark'],
      tint: 'mint',
      sentences: [
        ['perspective', 'Some children like to know what comes next.'],
        ['directive', 'I can ask the doctor to show me first.'],
        ['affirmative', 'It is okay to say “stop” or “wait.”'],
      ],
    },
    {
      symbolIds: ['woman-health-worker-medium-light', 'speech-balloon'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'The doctor and my grown-up talk about how I eat, sleep and play.'],
        ['descriptive', 'Some checkups have a shot, and some do not.'],
        ['affirmative', 'It is okay to ask about that.'],
      ],
    },
    {
      symbolIds: ['waving-hand-dark', 'child-dark'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Then the checkup is finished.'],
        ['perspective', 'My doctor and my grown-up care about how I feel.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find a toy that can have a pretend checkup. Where is its heart?' },
};
