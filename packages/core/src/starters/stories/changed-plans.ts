import type { StarterDefinition } from '../starter-definition.ts';

export const CHANGED_PLANS_STARTER: StarterDefinition = {
  id: 'edd703ab-9a86-4bf1-ae3d-51813092a9a9',
  title: 'When plans change',
  situation: 'A change of plans',
  ageBand: '9-12',
  keywords: [
    'change plan',
    'plan change',
    'change of plan',
    'change in plan',
    'change in routine',
    'change of routine',
    'change to routine',
    'routine change',
    'schedule change',
    'change in schedule',
    'unexpected change',
    'cancel',
    'cancelled',
    'flexible',
  ],
  pages: [
    {
      symbolIds: ['spiral-calendar', 'shuffle-tracks-button'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'A plan is what people expect to do.'],
        ['perspective', 'I may feel calmer when I know the plan.'],
      ],
    },
    {
      symbolIds: ['cloud-with-rain', 'face-with-thermometer'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Most plans happen the way people said, but some plans change.'],
        ['descriptive', 'It may rain, a place may be closed, or someone may get sick.'],
      ],
    },
    {
      symbolIds: ['confused-face'],
      tint: 'peach',
      sentences: [
        ['perspective', 'A change may leave me feeling confused, disappointed or angry.'],
        ['perspective', 'My chest or my stomach may feel tight.'],
        ['affirmative', 'It is okay to wish for the first plan.'],
      ],
    },
    {
      symbolIds: ['face-exhaling', 'hourglass-not-done'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Brains need time to take in new information.'],
        ['directive', 'I can say, “I need a minute.”'],
      ],
    },
    {
      symbolIds: ['red-question-mark', 'speech-balloon'],
      tint: 'butter',
      sentences: [
        ['directive', 'When I am ready, I can ask what is changing and what is staying the same.'],
        ['descriptive', 'Often only one part of the day is different.'],
      ],
    },
    {
      symbolIds: ['writing-hand-medium-light', 'spiral-notepad'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A new plan is sometimes called Plan B.'],
        ['perspective', 'Seeing it written down or drawn may help it feel clearer.'],
        ['descriptive', 'Sometimes I get to help choose it.'],
      ],
    },
    {
      symbolIds: ['tear-off-calendar', 'relieved-face'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'The first plan may happen on another day.'],
        ['affirmative', 'It is okay to get used to a change at my own speed.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'If rain changed my plan to go outside, what would I pick for Plan B?' },
};
