import { expect, test } from 'vitest';
import { getBreathState } from './breath-state.ts';

test.each([
  [0, { breathNumber: 1, phase: 'inhale', phaseSecond: 1 }],
  [3, { breathNumber: 1, phase: 'inhale', phaseSecond: 4, expansion: 1 }],
  [4, { breathNumber: 1, phase: 'exhale', phaseSecond: 1 }],
  [7, { breathNumber: 1, phase: 'exhale', phaseSecond: 4, expansion: 0 }],
  [8, { breathNumber: 2, phase: 'inhale', phaseSecond: 1 }],
])('second %i is %j', (secondIndex, expected) => {
  expect(getBreathState(secondIndex)).toMatchObject(expected);
});
