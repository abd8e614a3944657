import { expect, test } from 'vitest';
import { changeActivityType } from './change-activity-type.ts';

test('keeps a prompt that the user wrote', () => {
  expect(changeActivityType({ type: 'question', prompt: 'Where is Teddy?' }, 'find')).toEqual({
    type: 'find',
    prompt: 'Where is Teddy?',
  });
});

test('replaces a default prompt', () => {
  const question = changeActivityType(null, 'question');

  expect(changeActivityType(question, 'breath').prompt).toBe('I can take some slow breaths.');
});

test('keeps breathCount when the type is unchanged', () => {
  expect(changeActivityType({ type: 'breath', prompt: 'Breathe.', breathCount: 7 }, 'breath')).toMatchObject({
    breathCount: 7,
  });
});
