import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { loadStores } from './load-stores.ts';

test('keeps the token out of the key-value storage', async () => {
  const services = await createTestDevice({ account: {} });

  const { session } = await loadStores(services);

  expect(session.token).toEqual(expect.any(String));
  expect([...services.keyValueStorage.items.values()].join()).not.toContain(session.token);
});

test('ignores a token that outlived an uninstall', async () => {
  const services = await createTestDevice({ account: {} });
  services.keyValueStorage.items.clear();

  const { session } = await loadStores(services);

  expect(session.token).toBeNull();
});
