import type { StarterDefinition } from '../starter-definition.ts';

export const LOUD_PLACES_STARTER: StarterDefinition = {
  id: 'f21b345c-8185-4fe3-a611-d0d09315e58e',
  title: 'Loud places',
  situation: 'Being in a loud or crowded place',
  ageBand: '6-8',
  keywords: ['loud', 'noise', 'noisy', 'crowd', 'crowded', 'sensory overload', 'headphones', 'ear defenders'],
  pages: [
    {
      symbolIds: ['headphone', 'speaker-high-volume'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Some places have a lot of sound.'],
        ['descriptive', 'Gyms, restaurants and busy streets are often loud.'],
      ],
    },
    {
      symbolIds: ['ear-medium'],
      tint: 'peach',
      sentences: [
        ['perspective', 'Sounds feel different to different people.'],
        ['perspective', 'A sound that feels fine to someone else may hurt my ears.'],
        ['affirmative', 'What I feel is real.'],
      ],
    },
    {
      symbolIds: ['backpack', 'headphone'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Before we go, my grown-up may tell me what sounds to expect.'],
        ['directive', 'I can pack my headphones and something I like to hold.'],
      ],
    },
    {
      symbolIds: ['door', 'deciduous-tree'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Most loud places have a quieter spot nearby, like a hallway or a bench outside.'],
        ['descriptive', 'My grown-up helps me find it when we get there.'],
      ],
    },
    {
      symbolIds: ['persevering-face', 'musical-note'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'When there is too much noise, it may be hard to think or talk.'],
        ['affirmative', 'It is okay to cover my ears, hum or rock.'],
      ],
    },
    {
      symbolIds: ['backhand-index-pointing-right-medium', 'door'],
      tint: 'sky',
      sentences: [
        ['directive', 'I can say “too loud” or point to the door.'],
        ['descriptive', 'That tells my grown-up to go with me to the quiet spot.'],
      ],
    },
    {
      symbolIds: ['thinking-face'],
      tint: 'peach',
      sentences: [
        ['perspective', 'After a rest, I may want to go back, or I may want to leave.'],
        ['affirmative', 'Either one is okay.'],
      ],
    },
    {
      symbolIds: ['couch-and-lamp', 'relieved-face'],
      tint: 'mint',
      sentences: [
        ['perspective', 'Many people feel tired after a loud place.'],
        ['descriptive', 'Quiet time at home gives my ears and my body a rest.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find the quietest spot near you. What can you hear there?' },
};
