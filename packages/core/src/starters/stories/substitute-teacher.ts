import type { StarterDefinition } from '../starter-definition.ts';

export const SUBSTITUTE_TEACHER_STARTER: StarterDefinition = {
  id: '5c549f5e-0e7a-4412-ac53-4d356b90487b',
  title: 'A substitute teacher',
  situation: 'Having a substitute teacher',
  ageBand: '6-8',
  keywords: [
    'substitute',
    'substitute teacher',
    'sub',
    'supply teacher',
    'guest teacher',
    'different teacher',
    'teacher away',
    'teacher is away',
    'teacher absent',
    'teacher is absent',
    'teacher is sick',
    'teacher is out',
  ],
  pages: [
    {
      symbolIds: ['man-teacher-dark', 'waving-hand-dark'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Some days, a different teacher is in my classroom.'],
        ['descriptive', 'This person is called a substitute.'],
      ],
    },
    {
      symbolIds: ['woman-teacher-medium-light', 'house'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Teachers may be away because they are sick, at a meeting or with their family.'],
        ['descriptive', 'Sometimes we hear about it first, and sometimes it is a surprise.'],
      ],
    },
    {
      symbolIds: ['man-teacher-dark', 'speech-balloon'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'The substitute usually starts by telling us their name.'],
        ['descriptive', 'Their voice and their clothes may be different from my teacher’s.'],
      ],
    },
    {
      symbolIds: ['clipboard'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'My teacher usually leaves a plan for the day.'],
        ['descriptive', 'The substitute may do some things in another way or another order.'],
        ['directive', 'I can ask, “What are we doing next?”'],
      ],
    },
    {
      symbolIds: ['chair', 'books'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'A different teacher may feel strange to me.'],
        ['descriptive', 'Many things stay the same, like my classroom, my seat and my classmates.'],
      ],
    },
    {
      symbolIds: ['person-raising-hand-light', 'headphone'],
      tint: 'mint',
      sentences: [
        ['perspective', 'The substitute may not know yet what helps me.'],
        ['directive', 'I can tell them, or show them a card about what I need.'],
        ['affirmative', 'It is still okay to take a break.'],
      ],
    },
    {
      symbolIds: ['woman-teacher-medium-light', 'spiral-calendar'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'My teacher may be away for one day or for longer.'],
        ['descriptive', 'Until then, the substitute is there to teach me and keep me safe.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What would I like a substitute teacher to know about me?' },
};
