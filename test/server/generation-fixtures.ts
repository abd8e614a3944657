import type { PictureRequest } from '@social-story/core/api/generation.ts';
import type { Draft, DraftRequest } from '@social-story/core/drafts/draft-schema.ts';
import { FakePictureMaker } from '@social-story/dev-server/fake-picture-maker.ts';
import type { DraftWriter, PictureMaker } from '@social-story/server/modules/generation/providers.ts';
import type { MockResponse } from './start-mock-server.ts';
import { waitUntil } from './wait-until.ts';

export const dentistDraftRequest: DraftRequest = {
  answers: { situation: 'Going to the dentist', people: ['Mom'], steps: ['I sit in the big chair'] },
  ageBand: '6-8',
};

export const parkPictureRequest: PictureRequest = { prompt: 'A quiet park with a pond', style: 'watercolor' };

export function createTestDraft(text = 'I visit the dentist.', pageCount = 6): Draft {
  return { pages: Array.from({ length: pageCount }, () => ({ sentences: [{ text, type: 'descriptive' }] })) };
}

/** A response of an OpenAI-compatible chat completions endpoint. */
export function createCompletion(content: string | null, finishReason = 'stop'): MockResponse {
  return { body: { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] } };
}

/** Responds only after `releaseCalls`, even if its signal is aborted. */
export class DeferredProvider implements DraftWriter, PictureMaker {
  readonly signals: AbortSignal[] = [];
  readonly #release = Promise.withResolvers<undefined>();

  async writeDraft(_request: DraftRequest, signal: AbortSignal): Promise<Draft> {
    this.signals.push(signal);
    await this.#release.promise;
    return createTestDraft();
  }

  async makePicture(_request: PictureRequest, signal: AbortSignal): Promise<Uint8Array> {
    this.signals.push(signal);
    await this.#release.promise;
    return new FakePictureMaker().makePicture();
  }

  waitForCalls(callCount: number): Promise<void> {
    return waitUntil(() => this.signals.length >= callCount);
  }

  releaseCalls(): void {
    this.#release.resolve(undefined);
  }
}
