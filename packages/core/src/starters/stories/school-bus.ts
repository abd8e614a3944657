import type { StarterDefinition } from '../starter-definition.ts';

export const SCHOOL_BUS_STARTER: StarterDefinition = {
  id: '348c2064-57d7-4fd3-a37f-1ef0afddfe8b',
  title: 'Riding the school bus',
  situation: 'Riding the school bus',
  ageBand: '6-8',
  keywords: ['bus', 'school bus', 'schoolbus', 'bus to school', 'yellow bus'],
  pages: [
    {
      symbolIds: ['bus', 'school'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A school bus takes children to school and brings them back.'],
        ['descriptive', 'I am one of the riders.'],
      ],
    },
    {
      symbolIds: ['bus-stop', 'backpack'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'The bus comes to my stop at about the same time each morning.'],
        ['descriptive', 'Some days it is a little early or late.'],
        ['directive', 'I will try to stand back from the road until the door opens.'],
      ],
    },
    {
      symbolIds: ['person-dark', 'door'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The door may hiss when it opens, and the steps have a rail to hold.'],
        ['perspective', 'The driver knows the way to my school.'],
      ],
    },
    {
      symbolIds: ['seat'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'There is a seat for me, and it may have a seat belt.'],
        ['affirmative', 'Sitting down while the bus moves is the safe way to ride.'],
      ],
    },
    {
      symbolIds: ['headphone', 'window'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The engine rumbles, the road may be bumpy, and children talk.'],
        ['directive', 'I can wear headphones or look out the window.'],
      ],
    },
    {
      symbolIds: ['stop-sign', 'girl-medium-dark'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'The bus stops a few times to pick up other children.'],
        ['directive', 'If something bothers me, I can tell the driver or the bus helper.'],
      ],
    },
    {
      symbolIds: ['school', 'teacher-medium'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'At school, the bus stops and the riders get off one at a time.'],
        ['descriptive', 'An adult is usually there to show us where to go.'],
      ],
    },
    {
      symbolIds: ['bus', 'child-medium-light'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'After school, a teacher helps me find my bus.'],
        ['descriptive', 'Then the driver brings me back to my stop.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What would I like to look at or listen to on the bus?' },
};
