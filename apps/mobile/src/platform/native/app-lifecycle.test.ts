import { emitAppState } from '@social-story/test/app/setup/emit-app-state.ts';
import { createNativeAppLifecycle } from './app-lifecycle.ts';

test('reports each change once, and leaves the foreground already on inactive', () => {
  const listener = jest.fn();
  createNativeAppLifecycle().subscribe(listener);

  (['inactive', 'background', 'active', 'inactive'] as const).forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});
