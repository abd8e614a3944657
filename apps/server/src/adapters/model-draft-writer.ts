import { buildDraftPrompt, buildRepairPrompt } from '@social-story/core/drafts/build-draft-prompt.ts';
import type { DraftRequest } from '@social-story/core/drafts/draft-schema.ts';
import { validateDraft } from '@social-story/core/drafts/validate-draft.ts';
import { writerOutputSchema } from '@social-story/core/drafts/writer-output-schema.ts';
import {
  extractJsonMiddleware,
  extractReasoningMiddleware,
  generateText,
  jsonSchema,
  NoObjectGeneratedError,
  Output,
  wrapLanguageModel,
  zodSchema,
  type LanguageModel,
  type ModelMessage,
} from 'ai';
import type { DraftWriter } from '../modules/generation/providers.ts';

interface ModelReply {
  text: string;
  /** The parsed `text`, or `text` itself if it is not JSON. */
  output: unknown;
}

/** Removes a code fence and any prose around the object. */
function extractJsonObject(text: string): string {
  return text.match(/\{.*\}/s)?.[0] ?? text;
}

export class ModelDraftWriter implements DraftWriter {
  readonly #model: LanguageModel;

  constructor(model: Exclude<LanguageModel, string>) {
    // Some providers accept `response_format` but do not enforce it. The last middleware sees the reply first.
    this.#model = wrapLanguageModel({
      model,
      middleware: [
        extractJsonMiddleware({ transform: extractJsonObject }),
        extractReasoningMiddleware({ tagName: 'think' }),
      ],
    });
  }

  /** Makes one repair attempt if the first output breaks a draft rule. */
  async writeDraft(request: DraftRequest, signal: AbortSignal): Promise<unknown> {
    const { system, user } = buildDraftPrompt(request);
    const messages: ModelMessage[] = [{ role: 'user', content: user }];
    const firstReply = await this.#requestReply(system, messages, signal);
    const validation = validateDraft(firstReply.output);
    if (validation.isValid) {
      return validation.draft;
    }
    messages.push(
      { role: 'assistant', content: firstReply.text },
      { role: 'user', content: buildRepairPrompt(validation.violations) },
    );
    const repairedReply = await this.#requestReply(system, messages, signal);
    return repairedReply.output;
  }

  async #requestReply(instructions: string, messages: ModelMessage[], abortSignal: AbortSignal): Promise<ModelReply> {
    try {
      const { text, output } = await generateText({
        model: this.#model,
        instructions,
        messages,
        // The schema instructs the model but does not validate: validateDraft also accepts an output with only `pages`.
        output: Output.object({ schema: jsonSchema(zodSchema(writerOutputSchema).jsonSchema) }),
        maxRetries: 0,
        abortSignal,
      });
      return { text, output };
    } catch (error) {
      if (NoObjectGeneratedError.isInstance(error) && error.text) {
        return { text: error.text, output: error.text };
      }
      throw error;
    }
  }
}
