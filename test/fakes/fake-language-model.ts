import type {
  LanguageModel,
  LanguageModelAvailability,
  LanguageModelRequest,
} from '@social-story/mobile/platform/language-model.ts';

export class FakeLanguageModel implements LanguageModel {
  availability: LanguageModelAvailability = 'unsupported';
  /** One entry is consumed per request. An Error rejects; a promise is awaited. */
  outputs: unknown[] = [];
  readonly requests: LanguageModelRequest[] = [];

  getAvailability(): LanguageModelAvailability {
    return this.availability;
  }

  async generateJson(request: LanguageModelRequest): Promise<unknown> {
    this.requests.push(request);
    if (this.outputs.length === 0) {
      throw new Error('FakeLanguageModel.outputs is empty');
    }
    const output = this.outputs.shift();
    if (output instanceof Error) {
      throw output;
    }
    return output;
  }
}
