import type { SceneElement } from '@social-story/core/story/story-schema.ts';

export interface SceneKind {
  kind: SceneElement['kind'];
  heading: string;
  addLabel: string;
  nameExample: string;
  descriptionExample: string;
}

export const SCENE_KINDS: SceneKind[] = [
  {
    kind: 'character',
    heading: 'Characters',
    addLabel: 'Add a character',
    nameExample: 'Grandpa',
    descriptionExample: 'Short curly hair, green shirt',
  },
  {
    kind: 'setting',
    heading: 'Settings',
    addLabel: 'Add a setting',
    nameExample: 'Classroom',
    descriptionExample: 'Blue walls, a big window',
  },
  {
    kind: 'object',
    heading: 'Objects',
    addLabel: 'Add an object',
    nameExample: 'Backpack',
    descriptionExample: 'Small and red',
  },
];
