import { setImmediate } from 'node:timers/promises';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createNativeKeepAwake } from './keep-awake.ts';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

test('ending one activation leaves the other active', async () => {
  const keepAwake = createNativeKeepAwake();
  const deactivateFirst = keepAwake.activate();
  keepAwake.activate();

  deactivateFirst();
  await setImmediate();

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['activation-1'], ['activation-2']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['activation-1']]);
});
