import type { StarterDefinition } from '../starter-definition.ts';

export const SHOPPING_STARTER: StarterDefinition = {
  id: '9422a40a-2f18-4531-a003-f2d305a93985',
  title: 'At the grocery store',
  situation: 'Going shopping at the grocery store',
  ageBand: '3-5',
  keywords: ['shop', 'store', 'grocery', 'supermarket', 'mall', 'errand', 'walmart', 'costco'],
  pages: [
    {
      symbolIds: ['shopping-cart'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The grocery store has food and other things for our home.'],
        ['descriptive', 'Sometimes I go there with my grown-up.'],
      ],
    },
    {
      symbolIds: ['spiral-notepad', 'banana'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'A list tells us what to buy.'],
        ['descriptive', 'Each thing we find goes in the cart.'],
      ],
    },
    {
      symbolIds: ['child-medium-light', 'shopping-cart'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'The store is big, with many rows of shelves.'],
        ['directive', 'I can ride in the cart or walk next to my grown-up.'],
      ],
    },
    {
      symbolIds: ['light-bulb', 'headphone'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Stores have bright lights, beeping sounds and some cold places.'],
        ['perspective', 'That may feel like a lot.'],
        ['directive', 'I can wear my hat or my headphones.'],
      ],
    },
    {
      symbolIds: ['lollipop', 'thought-balloon'],
      tint: 'peach',
      sentences: [
        ['perspective', 'I may see something that I want.'],
        ['descriptive', 'Sometimes my grown-up says yes, and sometimes the answer is “not today.”'],
        ['affirmative', 'It is okay to feel sad about that.'],
      ],
    },
    {
      symbolIds: ['credit-card'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'At the checkout, there may be a line.'],
        ['descriptive', 'Each thing gets scanned with a beep, and my grown-up pays.'],
        ['descriptive', 'Then we get our things back.'],
      ],
    },
    {
      symbolIds: ['shopping-bags', 'house'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The shopping is finished.'],
        ['descriptive', 'The bags come home with us.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find something in the kitchen that came from the store.' },
};
