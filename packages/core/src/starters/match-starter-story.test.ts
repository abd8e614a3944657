import { expect, test } from 'vitest';
import { matchStarterStory } from './match-starter-story.ts';
import { STARTER_STORIES } from './starter-stories.ts';

test.each(STARTER_STORIES)('matches the situation of $title', ({ situation, title }) => {
  expect(matchStarterStory(situation)?.title).toBe(title);
});

test.each([
  ['dentist tomorrow', 'Going to the dentist'],
  ['check-up at the DENTIST’S', 'Going to the dentist'],
  ['waiting at the dentist', 'Going to the dentist'],
  ['seeing Dr. Lee, our dentist', 'Going to the dentist'],
  ['yearly checkup', 'A checkup with the doctor'],
  ['getting shots', 'Getting a shot'],
  ['doctor visit for a flu shot', 'Getting a shot'],
  ['getting his hair cut', 'Getting a haircut'],
  ['potty training', 'Using the toilet'],
  ['won’t brush her teeth', 'Brushing my teeth'],
  ['picky eater', 'Exploring a new food'],
  ['first day of school', 'My new school'],
  ['going to school on the bus', 'Riding the school bus'],
  ['waiting for his turn', 'My turn, your turn'],
  ['gets mad when he loses a game', 'When I lose a game'],
  ['plane trip', 'Flying on an airplane'],
  ['first period', 'Having a period'],
  ['riding the bus by herself', 'Taking the bus on my own'],
])('matches %j to %j', (situation, expectedTitle) => {
  expect(matchStarterStory(situation)?.title).toBe(expectedTitle);
});

test.each([
  '',
  'going to the',
  'constructor',
  'swimming lessons',
  'moving house',
  'the school play',
  'losing a tooth',
  'losing a pet',
  'a baby shower',
  'flying a kite',
  'sleeping over at Grandma’s',
  'the eye doctor',
])('matches nothing to %j', (situation) => {
  expect(matchStarterStory(situation)).toBeUndefined();
});
