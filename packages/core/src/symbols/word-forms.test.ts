import { describe, expect, test } from 'vitest';
import { listWordForms, splitWords } from './word-forms.ts';

describe('listWordForms', () => {
  test.each([
    ['shoes', 'shoe'],
    ['brushes', 'brush'],
    ['babies', 'baby'],
    ['cried', 'cry'],
    ['riding', 'ride'],
    ['running', 'run'],
    ['waited', 'wait'],
    ['teeth', 'tooth'],
  ])('reads %s as a form of %s', (word, baseForm) => {
    expect(listWordForms(word)).toContain(baseForm);
  });

  test.each([
    ['caring', 'car'],
    ['stared', 'star'],
    ['being', 'bee'],
    ['planes', 'plan'],
    ['hoping', 'hop'],
  ])('does not read %s as a form of %s', (word, otherWord) => {
    expect(listWordForms(word)).not.toContain(otherWord);
  });
});

describe('splitWords', () => {
  test.each([
    ['Grown-up’s HAND', ['grown', 'up', 'hand']],
    ["I'll go, she’ll stay", ['i', 'go', 'she', 'stay']],
    ['don’t', ['dont']],
    ['Piñata', ['pinata']],
    [' ?! ', []],
  ])('splits %j', (text, expectedWords) => {
    expect(splitWords(text)).toEqual(expectedWords);
  });
});
