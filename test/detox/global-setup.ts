import detox from 'detox/internals';
import setUpServer from '../app/setup/global-setup.ts';

export default async function setUpDetox(config: { rootDir: string }): Promise<void> {
  await setUpServer(config);
  await detox.init({ workerId: null });
}
