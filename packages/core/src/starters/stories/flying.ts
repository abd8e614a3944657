import type { StarterDefinition } from '../starter-definition.ts';

export const FLYING_STARTER: StarterDefinition = {
  id: 'e872d690-8227-4d5b-a337-eb811024b998',
  title: 'Flying on an airplane',
  situation: 'Flying on an airplane',
  ageBand: '6-8',
  keywords: ['fly', 'flight', 'plane', 'airplane', 'aeroplane', 'airport', 'air travel'],
  pages: [
    {
      symbolIds: ['airplane'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Airplanes take people to places that are far away.'],
        ['descriptive', 'I am going on a trip in one.'],
      ],
    },
    {
      symbolIds: ['luggage', 'ticket'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The trip starts at the airport, which is big and often busy.'],
        ['descriptive', 'Large suitcases ride in the bottom of the plane, and we get them after we land.'],
      ],
    },
    {
      symbolIds: ['police-officer-dark', 'backpack'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'At security, my bag and my toys go through a machine and come back to me.'],
        ['descriptive', 'People walk through a scanner one at a time, and it may beep.'],
        ['descriptive', 'My grown-up stays close.'],
      ],
    },
    {
      symbolIds: ['hourglass-not-done', 'window'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Next we wait at a place called the gate.'],
        ['descriptive', 'Sometimes a plane is late, and the wait is longer.'],
      ],
    },
    {
      symbolIds: ['seat'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'On the plane, there is a seat for me with a seat belt.'],
        ['directive', 'I will try to keep my belt on while I am in my seat.'],
      ],
    },
    {
      symbolIds: ['airplane-departure', 'ear-medium'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'At takeoff, the engines get loud and the plane goes fast and tilts up.'],
        ['perspective', 'My ears may feel full or sore.'],
        ['directive', 'I can sip a drink or yawn to help them.'],
      ],
    },
    {
      symbolIds: ['cloud', 'pilot-medium-light'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Moving air sometimes makes the ride bumpy.'],
        ['perspective', 'Pilots know how to fly through the bumps.'],
      ],
    },
    {
      symbolIds: ['headphone', 'crayon'],
      tint: 'peach',
      sentences: [
        ['directive', 'During the flight, I can draw, watch a show or rest with my headphones on.'],
        ['descriptive', 'The plane has a small bathroom with a loud, quick flush.'],
      ],
    },
    {
      symbolIds: ['airplane-arrival', 'child-medium'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The plane lands with a bump and a whoosh, and then it slows down.'],
        ['descriptive', 'People get off one row at a time.'],
        ['descriptive', 'We have arrived!'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'Which three things would I like to have in my bag on the plane?' },
};
