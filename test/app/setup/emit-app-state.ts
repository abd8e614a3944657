import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that were passed to the preset's mock of AppState. */
export function emitAppState(state: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    listener(state);
  }
}
