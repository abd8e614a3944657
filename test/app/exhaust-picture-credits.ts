import { INITIAL_CREDITS } from '@social-story/core/api/limits.ts';
import { loadDependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';

export async function exhaustPictureCredits(services: FakeServices): Promise<void> {
  const { api } = await loadDependencies(services);
  for (let requestIndex = 0; requestIndex < INITIAL_CREDITS.pictureCredits; requestIndex += 1) {
    await api.sendRequest({ method: 'POST', path: '/picture', body: { prompt: 'A park', style: 'flat' } });
  }
  services.requests.length = 0;
}
