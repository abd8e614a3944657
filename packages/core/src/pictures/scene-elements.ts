import { compact, uniqBy, upperFirst } from 'es-toolkit';
import { STORY_LIMITS, StoryLimitError } from '../story/limits.ts';
import type { SceneElement, Story } from '../story/story-schema.ts';

export type SceneSuggestion = Omit<SceneElement, 'id'>;

/** Objects that a reader carries or uses from page to page. A longer name precedes the name that it starts with. */
const OBJECT_NAMES = [
  'backpack',
  'blanket',
  'book',
  'chair',
  'doll',
  'ear defenders',
  'earmuffs',
  'earplugs',
  'fidget spinner',
  'fidget toy',
  'fidget',
  'headphones',
  'iPad',
  'lunchbox',
  'pillow',
  'stress ball',
  'stroller',
  'stuffed animal',
  'sunglasses',
  'tablet',
  'teddy bear',
  'teddy',
  'timer',
  'toothbrush',
  'toy',
  'visual schedule',
  'water bottle',
  'wheelchair',
];
const OBJECT_PATTERN = new RegExp(`\\b(?:${OBJECT_NAMES.join('|')})s?\\b`, 'gi');

function getNameKey({ name }: SceneSuggestion): string {
  return name.toLowerCase();
}

function createSuggestions(kind: SceneElement['kind'], names: string[]): SceneSuggestion[] {
  return compact(names).map((name) =>
    // An answer can be longer than a name may be, but it always fits a description.
    name.length > STORY_LIMITS.sceneNameLength
      ? { kind, name: `Main ${kind}`, description: name }
      : { kind, name: upperFirst(name), description: '' },
  );
}

/** The characters, settings and objects in the story's answers that its scene plan does not have yet. */
export function suggestSceneElements({ answers, sceneElements }: Story): SceneSuggestion[] {
  const objectNames = [answers.helps, ...answers.steps].join('\n').match(OBJECT_PATTERN) ?? [];
  const suggestions: SceneSuggestion[] = [
    { kind: 'character', name: answers.readerName || 'Me', description: `The main character, age ${answers.ageBand}` },
    ...createSuggestions('character', answers.people),
    ...createSuggestions('setting', [answers.place]),
    ...createSuggestions('object', objectNames),
  ];
  const usedNameKeys = new Set(sceneElements.map(getNameKey));
  return uniqBy(suggestions, getNameKey).filter((suggestion) => !usedNameKeys.has(getNameKey(suggestion)));
}

export function addSceneElement(story: Story, element: SceneElement): Story {
  if (story.sceneElements.length >= STORY_LIMITS.sceneElementCount) {
    throw new StoryLimitError('sceneElementCount');
  }
  return { ...story, sceneElements: [...story.sceneElements, element] };
}

export function updateSceneElement(story: Story, elementId: string, changes: Partial<SceneSuggestion>): Story {
  const sceneElements = story.sceneElements.map((element) =>
    element.id === elementId ? { ...element, ...changes } : element,
  );
  return { ...story, sceneElements };
}

export function removeSceneElement(story: Story, elementId: string): Story {
  return { ...story, sceneElements: story.sceneElements.filter(({ id }) => id !== elementId) };
}
