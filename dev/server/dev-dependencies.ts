import { DEFAULT_TIMEOUTS, type AppDependencies, type Clock } from '@social-story/server/context.ts';
import { FakeDraftWriter } from './fake-draft-writer.ts';
import { FakePictureMaker } from './fake-picture-maker.ts';
import { FakeReceiptVerifier } from './fake-receipt-verifier.ts';

/** The fakes and fixed settings that the dev server, the tests and the benchmarks share. */
export function createDevDependencies(
  clock: Clock = { now: () => new Date() },
): Omit<AppDependencies, 'pool' | 'mailer' | 'mediaStorage'> {
  const receiptVerifier = new FakeReceiptVerifier(clock);
  return {
    clock,
    secretKey: 'a-public-key-for-development-and-tests',
    publicUrl: 'https://stories.example',
    contactAddress: 'hello@stories.example',
    log: { level: 'warn' },
    timeouts: DEFAULT_TIMEOUTS,
    aiProviderName: 'Example AI',
    draftWriter: new FakeDraftWriter(),
    pictureMaker: new FakePictureMaker(),
    receiptVerifiers: { 'app-store': receiptVerifier, play: receiptVerifier },
  };
}
