import { isTemporaryPath, redirectSystemPath } from './import-file-route.ts';

test.each(['socialstory://invite/ABCD', '/story/1', ''])('leaves the link %j unchanged', (path) => {
  expect(redirectSystemPath({ path })).toBe(path);
});

test.each([
  ['cache/temporary/1f-a.import', true],
  ['cache/temporary/', false],
  ['cache/temporary/../../documents/media', false],
  ['documents/media', false],
  [undefined, false],
])('isTemporaryPath(%j) is %s', (path, expected) => {
  expect(isTemporaryPath(path)).toBe(expected);
});
