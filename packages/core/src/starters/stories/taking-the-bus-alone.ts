import type { StarterDefinition } from '../starter-definition.ts';

export const TAKING_THE_BUS_ALONE_STARTER: StarterDefinition = {
  id: 'e05d7c5e-f47b-4e67-a61e-85092a805100',
  title: 'Taking the bus on my own',
  situation: 'Taking the public bus alone',
  ageBand: '13+',
  keywords: [
    'bus alone',
    'bus by myself',
    'bus by himself',
    'bus by herself',
    'bus by themselves',
    'bus on own',
    'bus independently',
    'alone on bus',
    'public bus',
    'city bus',
    'bus to work',
    'public transport',
    'public transportation',
    'transit',
    'travel training',
    'travel alone',
    'independent travel',
  ],
  pages: [
    {
      symbolIds: ['bus-stop', 'person-standing-medium'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Taking the bus on my own lets me get to places I want to go.'],
        ['descriptive', 'Many people practice a new route with someone first.'],
      ],
    },
    {
      symbolIds: ['world-map', 'mobile-phone'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A map or a transit app shows the bus number, the time and the name of my stop.'],
        ['directive', 'Before I leave, I can check that I have my fare and a charged phone.'],
      ],
    },
    {
      symbolIds: ['bus-stop', 'hourglass-not-done'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Buses are often a few minutes early or late.'],
        ['descriptive', 'Different routes may share one stop.'],
        ['descriptive', 'The sign on the front of each bus shows its number and where it is going.'],
      ],
    },
    {
      symbolIds: ['credit-card', 'oncoming-bus'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Riders get off before new riders get on.'],
        ['descriptive', 'The place to pay or tap a pass is usually next to the driver.'],
      ],
    },
    {
      symbolIds: ['seat', 'headphone'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'When the seats are full, people stand and hold a pole.'],
        ['perspective', 'Headphones at a low volume may make the ride feel calmer.'],
        ['affirmative', 'It is okay not to chat, and to move near the driver if someone bothers me.'],
      ],
    },
    {
      symbolIds: ['bell', 'bus-stop'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A screen or a voice usually announces each stop.'],
        ['directive', 'When mine is next, I can press the button or pull the cord.'],
      ],
    },
    {
      symbolIds: ['telephone-receiver', 'speech-balloon'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Even regular riders sometimes miss a stop or take the wrong bus.'],
        ['directive', 'If that happens, I can tell the driver or call someone I trust.'],
      ],
    },
    {
      symbolIds: ['children-crossing'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Drivers in cars may not see a person who crosses in front of a bus.'],
        ['affirmative', 'It is safest to let the bus leave and then use a crosswalk.'],
      ],
    },
    {
      symbolIds: ['person-walking-medium', 'check-mark-button'],
      tint: 'mint',
      sentences: [
        ['perspective', 'A quick message lets someone at home know that I arrived.'],
        ['perspective', 'With each trip, the route may feel more familiar.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find the phone number of a person you would call if you needed help on a trip.' },
};
