import detox from 'detox/internals';
import tearDownServer from '../app/setup/global-teardown.ts';

export default async function tearDownDetox(): Promise<void> {
  await detox.cleanup();
  await tearDownServer();
}
