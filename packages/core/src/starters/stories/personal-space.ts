import type { StarterDefinition } from '../starter-definition.ts';

export const PERSONAL_SPACE_STARTER: StarterDefinition = {
  id: '1cdf4906-f1ca-4655-a0a3-b5969d694eb3',
  title: 'Personal space',
  situation: 'Understanding personal space',
  ageBand: '6-8',
  keywords: [
    'personal space',
    'too close',
    'body space',
    'space bubble',
    'give space',
    'hug',
    'hands to self',
    'hands to myself',
    'hands to himself',
    'hands to herself',
    'hands to yourself',
    'touch other',
    'touch people',
  ],
  pages: [
    {
      symbolIds: ['person-standing-medium-dark', 'left-right-arrow', 'person-standing-light'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Personal space is the empty space around a person’s body.'],
        ['descriptive', 'Other people have it, and so do I.'],
      ],
    },
    {
      symbolIds: ['straight-ruler', 'speech-balloon'],
      tint: 'sky',
      sentences: [
        ['perspective', 'When they talk, many people like to be about one arm’s length apart.'],
        ['perspective', 'Some like more space, and some like less.'],
      ],
    },
    {
      symbolIds: ['footprints'],
      tint: 'butter',
      sentences: [
        ['perspective', 'A person who steps back or says “too close” probably wants more room.'],
        ['directive', 'I can take one step back.'],
        ['perspective', 'They may still want to talk or play with me.'],
      ],
    },
    {
      symbolIds: ['people-hugging', 'red-question-mark'],
      tint: 'peach',
      sentences: [
        ['perspective', 'Some people love hugs, and some do not.'],
        ['directive', 'I can ask, “Do you want a hug?” and wait for a yes.'],
      ],
    },
    {
      symbolIds: ['waving-hand-medium-dark'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'If the answer is no, there are other ways to be friendly.'],
        ['descriptive', 'A wave works from far away.'],
      ],
    },
    {
      symbolIds: ['busts-in-silhouette', 'elevator'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'In a line or an elevator, people stand closer for a short time.'],
        ['descriptive', 'Sometimes they bump each other by accident.'],
      ],
    },
    {
      symbolIds: ['raised-hand-medium-dark'],
      tint: 'sky',
      sentences: [
        ['directive', 'When someone is too close to me, I can say, “I need more space.”'],
        ['affirmative', 'It is okay to say no to a hug, even from someone I love.'],
      ],
    },
    {
      symbolIds: ['child-medium-dark', 'green-heart'],
      tint: 'butter',
      sentences: [
        ['affirmative', 'My body belongs to me.'],
        ['affirmative', 'My space matters, and other people’s space matters too.'],
      ],
    },
  ],
  activity: { type: 'find', prompt: 'Find a spot where you can stretch out both arms without touching anything.' },
};
