import type { StarterDefinition } from '../starter-definition.ts';

export const PARTY_STARTER: StarterDefinition = {
  id: 'a869538e-b526-4de5-a696-35f6e1e439f5',
  title: 'Going to a party',
  situation: 'Going to a birthday party',
  ageBand: '6-8',
  keywords: ['party', 'birthday', 'bday', 'birthday party', 'celebration'],
  pages: [
    {
      symbolIds: ['balloon', 'birthday-cake'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'I am invited to a birthday party.'],
        ['descriptive', 'A party is a way to show someone that we are glad they were born.'],
      ],
    },
    {
      symbolIds: ['house', 'balloon'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Before we go, my grown-up tells me where the party is and how long it may last.'],
        ['descriptive', 'There may be people I know and people who are new to me.'],
      ],
    },
    {
      symbolIds: ['musical-notes', 'headphone'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Parties often have music and loud voices, and sometimes a balloon pops.'],
        ['directive', 'I can wear headphones or rest in a quieter room.'],
      ],
    },
    {
      symbolIds: ['piata'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'There may be games.'],
        ['affirmative', 'It is okay to play, and it is okay to watch.'],
      ],
    },
    {
      symbolIds: ['birthday-cake'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The lights may go off for a minute while people sing.'],
        ['descriptive', 'The birthday child blows out the candles, and people clap.'],
      ],
    },
    {
      symbolIds: ['shortcake', 'pizza'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Then there is usually cake or other food.'],
        ['directive', 'I can say “yes, please” or “no, thank you.”'],
      ],
    },
    {
      symbolIds: ['wrapped-gift'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The presents are for the birthday child, who may open them now or later.'],
        ['perspective', 'Many children wish that they had a present too.'],
      ],
    },
    {
      symbolIds: ['waving-hand-dark', 'house'],
      tint: 'sky',
      sentences: [
        ['directive', 'I can tell my grown-up when I am ready to go home.'],
        ['affirmative', 'Staying for a short time is a fine way to go to a party.'],
      ],
    },
  ],
  activity: {
    type: 'breath',
    prompt: 'Let’s breathe in, and blow out slowly as if there is a candle.',
    breathCount: 3,
  },
};
