import type { StarterDefinition } from '../starter-definition.ts';

export const JOINING_PLAY_STARTER: StarterDefinition = {
  id: '43915d8d-2829-4665-ad2e-b798b761e277',
  title: 'Joining in',
  situation: 'Joining other children who are playing',
  ageBand: '6-8',
  keywords: [
    'join play',
    'join other',
    'join in',
    'join game',
    'join group',
    'ask to play',
    'make friend',
    'make new friend',
    'play with other',
    'play with friend',
    'play with kid',
    'play together',
    'recess',
  ],
  pages: [
    {
      symbolIds: ['playground-slide', 'soccer-ball'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'At recess or at the park, children play in many ways.'],
        ['perspective', 'Sometimes I like to play alone, and sometimes I want to join in.'],
        ['affirmative', 'Both are good ways to play.'],
      ],
    },
    {
      symbolIds: ['eyes', 'person-bouncing-ball-medium-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Watching for a little while shows me how a game works.'],
        ['perspective', 'It helps me know if the game looks fun to me.'],
      ],
    },
    {
      symbolIds: ['waving-hand-light', 'speech-balloon'],
      tint: 'mint',
      sentences: [
        ['directive', 'I can go closer and ask, “Can I play?”'],
        ['descriptive', 'Waving or bringing a toy is another way to ask.'],
      ],
    },
    {
      symbolIds: ['girl-medium', 'thumbs-up-medium'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Often the other children say yes.'],
        ['affirmative', 'It is okay to ask them about the rules.'],
      ],
    },
    {
      symbolIds: ['pensive-face'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Sometimes they say no, maybe because the game has already started.'],
        ['perspective', 'I may feel sad about that.'],
        ['directive', 'I can ask someone else, or start a game of my own.'],
      ],
    },
    {
      symbolIds: ['bucket', 'child-light'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Digging or drawing next to someone is playing together too.'],
        ['perspective', 'Some friends like being side by side without talking.'],
      ],
    },
    {
      symbolIds: ['teacher-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Adults are nearby to help.'],
        ['directive', 'I can tell one of them if someone is unkind.'],
      ],
    },
    {
      symbolIds: ['child-light', 'kite'],
      tint: 'mint',
      sentences: [
        ['affirmative', 'It is okay to leave a game when I have had enough.'],
        ['perspective', 'There are people who like to play the way I do.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What is a game that I would like to play with someone?' },
};
