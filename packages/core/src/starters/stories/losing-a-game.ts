import type { StarterDefinition } from '../starter-definition.ts';

export const LOSING_A_GAME_STARTER: StarterDefinition = {
  id: 'f21aeee3-93a2-43c3-aba8-f0f3d7999e0c',
  title: 'When I lose a game',
  situation: 'Losing a game',
  ageBand: '6-8',
  keywords: [
    'lose game',
    'lose at',
    'hate losing',
    'sore loser',
    'not win',
    'win',
    'good sport',
    'sportsmanship',
    'board game',
  ],
  pages: [
    {
      symbolIds: ['game-die', 'chess-pawn'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Many games end with a winner.'],
        ['descriptive', 'Sometimes the winner is me, and sometimes it is someone else.'],
      ],
    },
    {
      symbolIds: ['game-die', 'four-leaf-clover'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Some games depend on luck, and some depend on practice.'],
        ['descriptive', 'Even the best players in the world lose sometimes.'],
      ],
    },
    {
      symbolIds: ['pensive-face'],
      tint: 'sky',
      sentences: [
        ['perspective', 'When I lose, I may feel disappointed or angry.'],
        ['affirmative', 'It is okay to care about a game.'],
      ],
    },
    {
      symbolIds: ['face-exhaling', 'cup-with-straw'],
      tint: 'lilac',
      sentences: [
        ['directive', 'I can step away, get a drink or squeeze something soft.'],
        ['perspective', 'The feeling is usually biggest at first, and then it gets smaller.'],
      ],
    },
    {
      symbolIds: ['girl-dark', 'trophy'],
      tint: 'butter',
      sentences: [
        ['perspective', 'The winner may feel happy and may cheer.'],
        ['descriptive', 'People often say “good game,” which means “thank you for playing with me.”'],
        ['directive', 'I can say it too when I am ready.'],
      ],
    },
    {
      symbolIds: ['thinking-face'],
      tint: 'peach',
      sentences: [
        ['perspective', 'Next I may want to play again, or I may want to do something different.'],
        ['descriptive', 'In some games, all the players are on one team.'],
      ],
    },
    {
      symbolIds: ['child-medium', 'red-heart'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'A score tells only how one game ended.'],
        ['affirmative', 'I matter just as much when I lose as when I win.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What part of my favorite game is fun, whoever wins?' },
};
