import type { Story } from '@social-story/core/story/story-schema.ts';
import { requestSignInCode, verifySignInCode } from '@social-story/mobile/api/auth.ts';
import { updateAccount } from '@social-story/mobile/use-cases/account.ts';
import { loadDependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import { startSession } from '@social-story/mobile/use-cases/start-session.ts';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services.ts';
import { createUniqueEmail, readSignInCode } from './mail-inbox.ts';

export interface TestDeviceOptions {
  services?: FakeServices;
  stories?: Story[];
  /** Signs in on the real server, by default to a new account without consent. */
  account?: { email?: string; cloudConsent?: boolean };
}

/** A fake device on which onboarding is complete. */
export async function createTestDevice({
  services = createFakeServices(),
  stories = [],
  account,
}: TestDeviceOptions = {}): Promise<FakeServices> {
  const dependencies = await loadDependencies(services);
  const { stores, api } = dependencies;
  stores.settings.update({ hasCompletedOnboarding: true });
  for (const story of stories) {
    stores.stories.addStory(story);
  }
  if (account) {
    const email = account.email ?? createUniqueEmail();
    await requestSignInCode(api, email);
    await startSession(dependencies, await verifySignInCode(api, { email, code: await readSignInCode(email) }));
  }
  if (account?.cloudConsent) {
    await updateAccount(dependencies, { cloudConsent: true });
  }
  await stores.storage.close();
  services.requests.length = 0;
  return services;
}
