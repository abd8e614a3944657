import { createTestPage, createTestStory, testEditContext } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { pictureRequestSchema } from '../api/generation.ts';
import { createEmptyAnswers } from '../story/answers-schema.ts';
import type { SceneElement } from '../story/story-schema.ts';
import { buildBackgroundPrompt, buildPicturePrompt } from './build-picture-prompt.ts';

const page = createTestPage(['I sit down.', 'Mom waits.']);

function createElement(kind: SceneElement['kind'], name: string, description: string): SceneElement {
  return { id: testEditContext.createUuid(), kind, name, description };
}

test('joins the page text, every scene element and the style', () => {
  const sceneElements = [
    createElement('character', 'Mom', 'Red coat'),
    createElement('setting', 'Clinic', 'Blue\nwalls'),
    createElement('object', 'Teddy', ''),
  ];

  expect(buildPicturePrompt(createTestStory({ sceneElements, sceneStyle: 'flat' }), page).split('\n')).toEqual([
    'Scene: I sit down. Mom waits.',
    'Character: Mom. Red coat',
    'Setting: Clinic. Blue walls',
    'Object: Teddy',
    'Style: flat shapes with solid colors',
  ]);
});

test.each([
  ['watercolor', 'soft watercolor'],
  ['flat', 'flat shapes'],
  ['line-art', 'line art'],
] as const)('names the style %s', (sceneStyle, expected) => {
  expect(buildPicturePrompt(createTestStory({ sceneStyle }), page)).toContain(expected);
});

test.each([
  ['the page text', ['Max sits down.'], []],
  ['the title of a page without text', [], []],
  ["an element's name", ['I sit.'], [createElement('object', "Max's teddy", '')]],
  ["an element's description", ['I sit.'], [createElement('setting', 'Bedroom', 'Where MAX sleeps')]],
  ['a character typed in lowercase', ['I sit.'], [createElement('character', 'max', 'max in a red shirt')]],
])('masks readerName in %s', (_location, sentenceTexts, sceneElements) => {
  const answers = { ...createEmptyAnswers(), readerName: 'Max' };
  const story = createTestStory({ title: 'Max at school', answers, sceneElements });

  const prompt = buildPicturePrompt(story, createTestPage(sentenceTexts));

  expect(prompt).toContain('[name]');
  expect(prompt).not.toMatch(/max/i);
});

test('omits a blank scene element', () => {
  const story = createTestStory({ sceneElements: [createElement('character', '', '')] });

  expect(buildPicturePrompt(story, page)).not.toContain('Character');
});

test('omits answers that are not in the scene plan', () => {
  const story = createTestStory({ answers: { ...createEmptyAnswers(), place: 'Park Road', people: ['Dr Lee'] } });

  expect(buildPicturePrompt(story, page)).not.toMatch(/Park Road|Dr Lee/);
});

test('a background prompt asks for no people', () => {
  expect(buildBackgroundPrompt(createTestStory(), page)).toContain('no people');
});

test('the server accepts the prompt of a full page and a full scene plan unchanged', () => {
  const sceneElements = Array.from({ length: 12 }, () => createElement('character', 'n'.repeat(60), 'd'.repeat(200)));
  const fullPage = createTestPage(Array.from({ length: 10 }, () => 's'.repeat(240)));

  const prompt = buildBackgroundPrompt(createTestStory({ sceneElements }), fullPage);

  expect(pictureRequestSchema.parse({ prompt, style: 'flat' }).prompt).toBe(prompt);
});
