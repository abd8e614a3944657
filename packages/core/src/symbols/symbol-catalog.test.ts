import { describe, expect, test } from 'vitest';
import { loadSymbolCatalog } from './load-symbol-catalog.ts';

const catalog = await loadSymbolCatalog();

describe('getSvg', () => {
  test('returns a complete svg element', () => {
    expect(catalog.getSvg('tooth')).toMatch(/^<svg xmlns="[^"]+" viewBox="0 0 32 32">.*<path .*<\/svg>$/);
  });

  test('mirrors a symbol that the icon set defines as a flipped alias', () => {
    expect(catalog.getSvg('backhand-index-pointing-right-dark')).toMatch(/scale\(-1 1\)">.*<path /);
  });

  test.each(['no-such-symbol', '', 'constructor', '__proto__'])('returns undefined for %j', (symbolId) => {
    expect(catalog.getSvg(symbolId)).toBeUndefined();
  });
});

describe('getLabel', () => {
  test.each([
    ['teddy-bear', 'Teddy bear'],
    ['boy-medium-dark', 'Boy'],
    ['automobile', 'Car'],
    ['person-getting-haircut-light', 'Haircut'],
    ['police-car-light', 'Police car light'],
    ['constructor', 'Constructor'],
  ])('labels %s as %s', (symbolId, expectedLabel) => {
    expect(catalog.getLabel(symbolId)).toBe(expectedLabel);
  });
});

describe('applySkinTone', () => {
  test.each([
    ['boy', 'dark', 'boy-dark'],
    ['boy-medium-light', 'medium-dark', 'boy-medium-dark'],
    ['boy-medium', 'default', 'boy'],
    ['tooth', 'dark', 'tooth'],
    ['police-car-light', 'default', 'police-car-light'],
    ['no-such-symbol', 'dark', 'no-such-symbol'],
  ] as const)('%s in %s is %s', (symbolId, skinTone, expectedId) => {
    expect(catalog.applySkinTone(symbolId, skinTone)).toBe(expectedId);
  });
});

describe('search', () => {
  test.each([
    ['a name', 'Giraffe', 'giraffe'],
    ['a prefix', 'toothb', 'toothbrush'],
    ['an unfinished phrase', 'teddy be', 'teddy-bear'],
    ['a plural', 'headphones', 'headphone'],
    ['a misspelling', 'elefant', 'elephant'],
    ['swapped letters', 'shcool', 'school'],
    ['an emoji tag', 'brontosaurus', 'sauropod'],
    ['a vocabulary word', 'dentist', 'tooth'],
    ['a vocabulary phrase', 'fire drill', 'bell'],
    ['a noun that is also a verb', 'break', 'pause-button'],
  ])('ranks first the symbol for %s', (_kind, query, expectedId) => {
    expect(catalog.search(query, 'default')[0]).toBe(expectedId);
  });

  test('returns a person once, in the given skin tone', () => {
    expect(catalog.search('girl', 'medium').filter((symbolId) => symbolId.startsWith('girl'))).toEqual(['girl-medium']);
  });

  test('limits the result count', () => {
    expect(catalog.search('s', 'default')).toHaveLength(60);
  });

  test.each(['', ' ?! ', 'qzxqzx'])('finds nothing for %j', (query) => {
    expect(catalog.search(query, 'default')).toEqual([]);
  });
});

describe('suggest', () => {
  test.each([
    ['Going to the dentist', 'tooth'],
    ['We are waiting.', 'hourglass-not-done'],
    ['It may be loud.', 'speaker-high-volume'],
    ['I will get a shot.', 'syringe'],
    ['Today is a fire drill.', 'bell'],
    ['I can ask for a break.', 'pause-button'],
    ['We will see the penguins.', 'penguin'],
    ['Tomorrow people will help me find my backpack.', 'backpack'],
  ])('ranks first for %j the symbol %s', (text, expectedId) => {
    expect(catalog.suggest(text, 'default')[0]).toBe(expectedId);
  });

  test.each([
    ['I can watch.', 'watch'],
    ['I turn the page.', 'counterclockwise-arrows-button'],
    ['Toys sometimes break.', 'pause-button'],
    ['The phone rings.', 'ring'],
    ['I like to rock.', 'rock'],
    ['We fly to Ohio.', 'fly'],
    ['I will see Dr. Bell.', 'bell'],
    ['I will go to Park Road Dental.', 'deciduous-tree'],
    ['We have a puppy named Waffles.', 'waffle'],
    ['Miss Lee is here.', 'pensive-face'],
    ['She’ll come back.', 'spiral-shell'],
  ])('does not suggest for %j the symbol %s', (text, symbolId) => {
    expect(catalog.suggest(text, 'default')).not.toContain(symbolId);
  });

  test('ranks a negated word last', () => {
    expect(catalog.suggest('I do not run. I walk.', 'default').slice(0, 2)).toEqual([
      'person-walking',
      'person-running',
    ]);
  });

  test('applies the skin tone', () => {
    expect(catalog.suggest('My teacher', 'dark')).toEqual(['teacher-dark']);
  });

  test.each(['', 'I can, I may and I will like it.', 'constructor'])('suggests nothing for %j', (text) => {
    expect(catalog.suggest(text, 'default')).toEqual([]);
  });
});
