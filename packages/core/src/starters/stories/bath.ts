import type { StarterDefinition } from '../starter-definition.ts';

export const BATH_STARTER: StarterDefinition = {
  id: 'ad03a06a-24c1-44c6-a3cc-1170c56b6963',
  title: 'Bath time',
  situation: 'Taking a bath and washing hair',
  ageBand: '3-5',
  keywords: ['bath', 'bathtime', 'bathtub', 'bathe', 'tub', 'wash hair', 'hair wash', 'shampoo'],
  pages: [
    {
      symbolIds: ['bathtub', 'bubbles'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Playing and eating may make my skin sticky or dusty.'],
        ['descriptive', 'A bath washes it clean.'],
      ],
    },
    {
      symbolIds: ['potable-water'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'My grown-up fills the tub and stays with me.'],
        ['descriptive', 'Running water is noisy, and it gets quiet when the faucet is off.'],
      ],
    },
    {
      symbolIds: ['hand-with-fingers-splayed-light', 'droplet'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'My grown-up checks that the water is warm and not hot.'],
        ['directive', 'I can feel it with my hand before I get in.'],
        ['affirmative', 'It is okay to want it warmer or cooler.'],
      ],
    },
    {
      symbolIds: ['person-taking-bath-light', 'duck'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'The tub is slippery, so people sit down in it.'],
        ['perspective', 'Many children like to pour water or play with toys that float.'],
      ],
    },
    {
      symbolIds: ['soap', 'sponge'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Soap and a soft cloth clean my arms, my belly and my toes.'],
        ['perspective', 'Soap feels slippery.'],
      ],
    },
    {
      symbolIds: ['lotion-bottle', 'shower'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'On some days, my hair gets washed too.'],
        ['perspective', 'I may not like water on my face.'],
        ['directive', 'I can look up and hold a dry cloth over my eyes.'],
      ],
    },
    {
      symbolIds: ['bathtub'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'After I get out, the water goes down the drain with a gurgle.'],
        ['descriptive', 'People are much too big to fit down a drain.'],
      ],
    },
    {
      symbolIds: ['child-light', 't-shirt'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'A towel dries me, and then it is time for clean clothes.'],
        ['perspective', 'I may feel warm and cozy.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find a toy that can go in the water at bath time.' },
};
