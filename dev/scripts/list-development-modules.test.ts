import { expect, test } from 'vitest';
import { listDevelopmentModules } from './list-development-modules.ts';

const ENTRY = '/apps/mobile/index.ts';

test.each(['/dev/mobile/fake-purchases.ts', '/test/fakes/fake-clock.ts', '/apps/mobile/src/app/index.test.tsx'])(
  'lists %s',
  (source) => {
    expect(listDevelopmentModules([ENTRY, source])).toEqual([source]);
  },
);

test("ignores a library's own dev and test directories", () => {
  expect(listDevelopmentModules([ENTRY, '/node_modules/a/dev/index.js', '/node_modules/b/test/index.js'])).toEqual([]);
});

test('throws if the paths are not relative to the repository', () => {
  expect(() => listDevelopmentModules(['/home/user/repository/apps/mobile/index.ts'])).toThrow(
    'does not include the entry',
  );
});
