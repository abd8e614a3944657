import { expect, test } from 'vitest';
import { listPersonalWords, splitPersonalDetails } from './personal-details.ts';

test.each([
  {
    people: ['Mom'],
    place: 'Park Road Dental',
    text: 'Mom drives to Park Road Dental.',
    expected: ['Mom', 'Park Road Dental'],
  },
  { people: ['Dr Lee'], place: '', text: "Dr. Lee's room is quiet.", expected: ['Dr. Lee'] },
  { people: ['my friend ava'], place: '', text: 'Ava is in my class.', expected: ['Ava'] },
  { people: ['Lee'], place: '', text: 'I sleep in Leeds.', expected: [] },
  { people: ['José'], place: '', text: 'Jose waves, and JOSÉ smiles.', expected: ['Jose', 'JOSÉ'] },
  { people: ['田中先生'], place: '', text: '田中先生が来ます。', expected: ['田中先生'] },
  {
    people: ['Jo (aunt)'],
    place: "St. Mary's",
    text: "It's Aunt Jo at St. Mary's.",
    expected: ['Aunt Jo', 'St. Mary'],
  },
  { people: [], place: '', text: 'I wait.', expected: [] },
])('marks $expected in "$text"', ({ text, expected, ...answers }) => {
  const segments = splitPersonalDetails(text, listPersonalWords(answers));

  expect(segments.filter(({ isPersonal }) => isPersonal).map((segment) => segment.text)).toEqual(expected);
});

test('keeps the text around a detail', () => {
  expect(splitPersonalDetails('I see Lee.', ['Lee']).map(({ text }) => text)).toEqual(['I see ', 'Lee', '.']);
});
