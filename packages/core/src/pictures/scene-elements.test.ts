import { createTestStory, testEditContext } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { createEmptyAnswers, type StoryAnswers } from '../story/answers-schema.ts';
import { StoryLimitError } from '../story/limits.ts';
import type { SceneElement } from '../story/story-schema.ts';
import { addSceneElement, suggestSceneElements, type SceneSuggestion } from './scene-elements.ts';

function createCharacter(name: string): SceneElement {
  return { id: testEditContext.createUuid(), kind: 'character', name, description: '' };
}

function listSuggestions(answers: Partial<StoryAnswers>, sceneElements: SceneElement[] = []): SceneSuggestion[] {
  return suggestSceneElements(createTestStory({ answers: { ...createEmptyAnswers(), ...answers }, sceneElements }));
}

test.each([
  [{ readerName: 'Sam' }, 'character', 'Sam'],
  [{}, 'character', 'Me'],
  [{ people: ['my teacher'] }, 'character', 'My teacher'],
  [{ place: 'Park Road Dental' }, 'setting', 'Park Road Dental'],
  [{ helps: 'deep breaths and her teddy bear' }, 'object', 'Teddy bear'],
  [{ steps: ['I pack my backpack'] }, 'object', 'Backpack'],
])('the answers %j suggest the %s %s', (answers, kind, name) => {
  expect(listSuggestions(answers)).toContainEqual(expect.objectContaining({ kind, name }));
});

test('a place that is too long for a name becomes the description', () => {
  const place = 'p'.repeat(120);

  expect(listSuggestions({ place })).toContainEqual({ kind: 'setting', name: 'Main setting', description: place });
});

test('an accepted suggestion is not suggested again', () => {
  const suggestions = listSuggestions({ people: ['mom', 'Dad'] }, [createCharacter('Mom')]);

  expect(suggestions.map(({ name }) => name)).toEqual(['Me', 'Dad']);
});

test('addSceneElement refuses a 13th element', () => {
  const story = createTestStory({ sceneElements: Array.from({ length: 12 }, () => createCharacter('Friend')) });

  expect(() => addSceneElement(story, createCharacter('Mom'))).toThrow(StoryLimitError);
});
