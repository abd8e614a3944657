import { readEvaluationCases } from '@social-story/test/evaluation/read-evaluation-cases.ts';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { maskReaderName, unmaskReaderName } from './reader-name.ts';

const evaluationCases = readEvaluationCases(
  'name-masking.jsonl',
  z.object({ readerName: z.string(), text: z.string(), expected: z.string() }),
);

test.each(evaluationCases)('masks $readerName in $text', ({ readerName, text, expected }) => {
  expect(maskReaderName(text, readerName)).toBe(expected);
});

test.each([
  ['a letter with a stroke', 'Søren', 'Soren waves.', '[name] waves.'],
  ['a Cyrillic name', 'Маша', 'Маша идёт. Машина едет.', '[name] идёт. Машина едет.'],
  ['an Arabic name with a prefix', 'محمد', 'أمي ومحمد', 'أمي و[name]'],
  ['a Korean name with a particle', '민준', '민준이는 가요', '[name]이는 가요'],
  ['a Chinese given name', '王小明', '小明去学校', '[name]去学校'],
  ['a Latin name in Chinese text', 'Leo', '今天Leo去', '今天[name]去'],
  ['a possessive without an apostrophe', 'Sam', 'sams bag', '[name]s bag'],
  ['initials written with periods', 'AJ', 'A.J. waves', '[name] waves'],
  ['a nickname in brackets', 'Samuel (Sammy)', 'Sammy waves', '[name] waves'],
  ['a lower-case common word as the subject', 'Max', 'max hates noise', '[name] hates noise'],
  ['a lower-case common word as an owner', 'Jack', "jack's haircut", "[name]'s haircut"],
  ['a lower-case common word on its own', 'Rose', 'rose', '[name]'],
  ['a lower-case common word that is introduced', 'max', 'My name is max.', 'My name is [name].'],
  ['a lower-case common word after a relation', 'Will', 'haircut for my son will', 'haircut for my son [name]'],
  ['a lower-case common word as an object', 'Lily', 'taking lily to the dentist', 'taking [name] to the dentist'],
  ['a lower-case common word beside a person', 'Jack', 'mom and jack', 'mom and [name]'],
])('masks %s', (_, readerName, text, expected) => {
  expect(maskReaderName(text, readerName)).toBe(expected);
});

test.each([
  ['a longer name', 'Luca', 'Lucas waves.'],
  ['a question that opens with the name', 'May', 'May I play?'],
  ['a verb after "and"', 'Will', 'I sit down and will wait.'],
  ['a verb after a relation', 'Will', 'my son will sit down'],
  ['a contraction', 'Don', 'Don’t run.'],
  ['a particle of the name', 'Ana de la Cruz', 'Salgo de la casa.'],
  ['any text for a name of punctuation', '.*', 'I wave.'],
])('keeps %s', (_, readerName, text) => {
  expect(maskReaderName(text, readerName)).toBe(text);
});

test.each([
  ['restores every placeholder', '[name] and [name]’s cat', ' Sam ', 'Sam and Sam’s cat'],
  ['accepts any letter case', '[Name] and [NAME]', 'Sam', 'Sam and Sam'],
  ['inserts $ literally', 'I am [name].', 'A$&P', 'I am A$&P.'],
  ['keeps the placeholder for a blank name', 'I am [name].', '', 'I am [name].'],
])('unmaskReaderName %s', (_, text, readerName, expected) => {
  expect(unmaskReaderName(text, readerName)).toBe(expected);
});
