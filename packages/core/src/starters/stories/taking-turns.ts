import type { StarterDefinition } from '../starter-definition.ts';

export const TAKING_TURNS_STARTER: StarterDefinition = {
  id: '79418dce-91af-44c6-acad-54c510dd3dad',
  title: 'My turn, your turn',
  situation: 'Taking turns',
  ageBand: '3-5',
  keywords: ['take turn', 'turn taking', 'wait turn', 'wait for turn', 'my turn', 'share'],
  pages: [
    {
      symbolIds: ['child-medium-light', 'counterclockwise-arrows-button', 'child-dark'],
      tint: 'mint',
      sentences: [
        ['perspective', 'Sometimes two children want the same toy.'],
        ['descriptive', 'Taking turns means that one child uses it, and then the other child does.'],
      ],
    },
    {
      symbolIds: ['child-medium-light', 'locomotive'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'When it is my turn, the toy is with me.'],
        ['descriptive', 'The other child waits.'],
      ],
    },
    {
      symbolIds: ['timer-clock'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A timer or a grown-up may tell us when to switch.'],
        ['directive', 'Then I will try to pass the toy.'],
      ],
    },
    {
      symbolIds: ['child-dark', 'locomotive'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Now it is the other child’s turn.'],
        ['perspective', 'I may feel sad or mad, because I still want to play.'],
        ['affirmative', 'Those feelings are okay.'],
      ],
    },
    {
      symbolIds: ['crayon', 'puzzle-piece'],
      tint: 'lilac',
      sentences: [
        ['directive', 'I can watch, or play with something else.'],
        ['descriptive', 'My turn usually comes again.'],
      ],
    },
    {
      symbolIds: ['speech-balloon', 'palm-up-hand-medium-light'],
      tint: 'sky',
      sentences: [
        ['directive', 'When I want a turn, I can say “my turn, please” or hold out my hand.'],
        ['descriptive', 'A grown-up helps if it is hard.'],
      ],
    },
    {
      symbolIds: ['teddy-bear'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'A few things are very special to me.'],
        ['affirmative', 'It is okay to keep those in a safe place, just for me.'],
      ],
    },
    {
      symbolIds: ['child-medium-light', 'locomotive', 'child-dark'],
      tint: 'mint',
      sentences: [['descriptive', 'With turns, both of us get to play.']],
    },
  ],
  activity: { type: 'find', prompt: 'Find a ball or a toy car, and roll it back and forth with someone.' },
};
