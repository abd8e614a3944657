import type { StarterDefinition } from '../starter-definition.ts';

export const MEDICINE_STARTER: StarterDefinition = {
  id: 'db0ac5b5-a420-4db3-a721-295d182fed3d',
  title: 'Taking my medicine',
  situation: 'Taking medicine',
  ageBand: '6-8',
  keywords: ['medicine', 'medication', 'meds', 'pill', 'antibiotic', 'swallow tablet', 'cough syrup'],
  pages: [
    {
      symbolIds: ['pill', 'spoon'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Some medicine helps people get better when they are sick.'],
        ['descriptive', 'Other medicine helps their bodies every day.'],
        ['descriptive', 'Sometimes there is a medicine for me.'],
      ],
    },
    {
      symbolIds: ['health-worker-dark', 'clipboard'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A doctor or a pharmacist tells my grown-up how much to give me, and when.'],
        ['affirmative', 'It is okay to ask what my medicine is for.'],
      ],
    },
    {
      symbolIds: ['spoon', 'droplet'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Medicine may be a liquid, a pill to swallow or a tablet to chew.'],
        ['descriptive', 'My grown-up reads the label and measures the right amount.'],
      ],
    },
    {
      symbolIds: ['tongue'],
      tint: 'peach',
      sentences: [
        ['perspective', 'Medicine may taste sweet, bitter or chalky.'],
        ['perspective', 'Many people do not like the taste.'],
        ['descriptive', 'The taste usually goes away in a few minutes.'],
      ],
    },
    {
      symbolIds: ['cup-with-straw'],
      tint: 'mint',
      sentences: [
        ['directive', 'I can choose where to sit and which cup to use.'],
        ['descriptive', 'After I swallow, a drink of water helps wash the taste away.'],
      ],
    },
    {
      symbolIds: ['speech-balloon', 'child-medium-light'],
      tint: 'sky',
      sentences: [
        ['directive', 'I can tell my grown-up if it is hard to swallow or if my body feels strange afterward.'],
        ['descriptive', 'The doctor may have another kind for me.'],
      ],
    },
    {
      symbolIds: ['locked', 'pill'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Medicine is not candy, and too much of it makes people sick.'],
        ['descriptive', 'That is why grown-ups keep it put away.'],
        ['affirmative', 'It is important to take medicine only from a grown-up who takes care of me.'],
      ],
    },
    {
      symbolIds: ['check-mark-button', 'kite'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Taking medicine is one short part of the day.'],
        ['descriptive', 'Then it is time for other things.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'Which cup would I like to use for my drink afterward?' },
};
