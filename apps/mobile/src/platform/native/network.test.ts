import { setImmediate } from 'node:timers/promises';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNativeNetwork } from './network.ts';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
});

test('reports the initial state', async () => {
  createNativeNetwork().subscribe(listener);
  await setImmediate();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('counts as online if the state cannot be read', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('unavailable'));

  createNativeNetwork().subscribe(listener);
  await setImmediate();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('drops an initial state that arrives after a change', async () => {
  createNativeNetwork().subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
  await setImmediate();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = createNativeNetwork().subscribe(listener);

  unsubscribe();
  await setImmediate();

  expect(listener).not.toHaveBeenCalled();
});
