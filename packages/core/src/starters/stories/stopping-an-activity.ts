import type { StarterDefinition } from '../starter-definition.ts';

export const STOPPING_AN_ACTIVITY_STARTER: StarterDefinition = {
  id: '0237020f-751f-4116-a9ae-0b0597af95cb',
  title: 'When it is time to stop',
  situation: 'Stopping a favorite activity',
  ageBand: '6-8',
  keywords: [
    'stop activity',
    'stop favorite activity',
    'stop play',
    'stop game',
    'stop video game',
    'time to stop',
    'transition',
    'screen time',
    'turn off',
    'ipad',
    'tablet time',
    'switch activity',
    'change activity',
    'leave park',
    'leave playground',
  ],
  pages: [
    {
      symbolIds: ['timer-clock', 'puzzle-piece'],
      tint: 'peach',
      sentences: [
        ['perspective', 'When I do something I love, I may want to keep going for a long time.'],
        ['affirmative', 'It is good to have things that I love.'],
      ],
    },
    {
      symbolIds: ['fork-and-knife-with-plate', 'bed'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A day has other parts too, like meals, going out and sleep.'],
        ['descriptive', 'Sometimes one thing stops because it is time for the next thing.'],
      ],
    },
    {
      symbolIds: ['timer-clock', 'keycap-5'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'My grown-up usually tells me a few minutes before it is time.'],
        ['descriptive', 'A timer shows how many minutes are left.'],
      ],
    },
    {
      symbolIds: ['slightly-frowning-face'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'Stopping may feel hard, most of all when I am in the middle of something.'],
        ['perspective', 'Many people need time to switch.'],
      ],
    },
    {
      symbolIds: ['speech-balloon'],
      tint: 'mint',
      sentences: [
        ['directive', 'I can ask, “May I finish this part?”'],
        ['descriptive', 'Sometimes there is enough time, and sometimes there is not.'],
      ],
    },
    {
      symbolIds: ['bookmark', 'camera'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'A bookmark, a save button or a photo keeps my work for next time.'],
        ['directive', 'When the timer rings, I will try to save what I am doing and stop.'],
      ],
    },
    {
      symbolIds: ['person-cartwheeling-dark', 'right-arrow'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A stretch or a few jumps may help my body get ready.'],
        ['descriptive', 'My grown-up tells me what is next.'],
      ],
    },
    {
      symbolIds: ['spiral-calendar', 'child-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Stopping is usually just for now.'],
        ['descriptive', 'My grown-up and I may pick a time to do it again.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What helps me most before I stop: a timer, a song or someone telling me?' },
};
