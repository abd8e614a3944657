import type { StarterDefinition } from '../starter-definition.ts';

export const NEW_SCHOOL_STARTER: StarterDefinition = {
  id: '2c671895-750d-461c-a7e6-b5d99b5cc58b',
  title: 'My new school',
  situation: 'Starting at a new school',
  ageBand: '6-8',
  keywords: [
    'new school',
    'start school',
    'first day of school',
    'first day at school',
    'back to school',
    'change school',
    'move school',
    'switch school',
    'kindergarten',
    'start preschool',
    'new class',
    'new classroom',
  ],
  pages: [
    {
      symbolIds: ['school'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Soon I will go to a new school.'],
        ['perspective', 'I may feel excited, nervous or both at once.'],
      ],
    },
    {
      symbolIds: ['framed-picture', 'world-map'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Before the first day, I may visit the school or see pictures of it.'],
        ['perspective', 'Knowing what a place looks like helps many people feel ready.'],
      ],
    },
    {
      symbolIds: ['teacher-medium-light', 'waving-hand-medium-light'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'My new teacher’s job is to help me learn and keep me safe.'],
        ['perspective', 'My teacher wants to know what I like and what helps me.'],
      ],
    },
    {
      symbolIds: ['backpack', 'chair'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'In my classroom, there is a place for my backpack and a place for me.'],
        ['descriptive', 'Someone will show me the bathroom and where we eat.'],
      ],
    },
    {
      symbolIds: ['clipboard', 'playground-slide'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'A school day usually has lessons, lunch and time to play.'],
        ['directive', 'I can look at the schedule to see what comes next.'],
      ],
    },
    {
      symbolIds: ['girl-medium', 'boy-light'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'There will be other children in my class.'],
        ['perspective', 'Some of them may like the same things that I like.'],
        ['affirmative', 'It is okay to get to know people slowly.'],
      ],
    },
    {
      symbolIds: ['person-raising-hand-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Some things will be different from what I am used to.'],
        ['directive', 'I can ask a teacher for help or for a quiet place.'],
      ],
    },
    {
      symbolIds: ['house', 'child-dark'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'When the school day ends, it is time to go home.'],
        ['perspective', 'After some days or weeks, my school may start to feel familiar.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What is one thing I would like my new teacher to know about me?' },
};
