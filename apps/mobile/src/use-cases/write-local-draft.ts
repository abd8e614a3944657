import { buildDraftPrompt } from '@social-story/core/drafts/build-draft-prompt.ts';
import { createOutline } from '@social-story/core/drafts/create-outline.ts';
import type { Draft } from '@social-story/core/drafts/draft-schema.ts';
import { validateDraft } from '@social-story/core/drafts/validate-draft.ts';
import { writerOutputSchema } from '@social-story/core/drafts/writer-output-schema.ts';
import { BLANK_SENTENCE } from '@social-story/core/story/create-story.ts';
import type { Story, Writer } from '@social-story/core/story/story-schema.ts';
import { z } from 'zod';
import type { LanguageModel } from '../platform/language-model.ts';
import type { NewStoryForm } from '../storage/new-story-form.ts';
import { createStoryFromDraft } from './create-story-from-draft.ts';
import type { Dependencies } from './dependencies.ts';
import { buildDraftRequest, getDraftAnswers } from './draft-request.ts';

const BLANK_PAGE_COUNT = 6;

export type LocalWriter = Exclude<Writer, 'cloud'>;

async function generateDeviceDraft(languageModel: LanguageModel, form: NewStoryForm): Promise<Draft> {
  const prompt = buildDraftPrompt(buildDraftRequest(form));
  const output = await languageModel.generateJson({ ...prompt, jsonSchema: z.toJSONSchema(writerOutputSchema) });
  const validation = validateDraft(output);
  if (!validation.isValid) {
    throw new Error(`The on-device draft is invalid: ${validation.violations.join('; ')}`);
  }
  return validation.draft;
}

async function createDraft({ services }: Dependencies, writer: LocalWriter, form: NewStoryForm): Promise<Draft> {
  switch (writer) {
    case 'device':
      return generateDeviceDraft(services.languageModel, form);
    case 'outline':
      return createOutline(getDraftAnswers(form));
    case 'hand':
      return { pages: Array.from({ length: BLANK_PAGE_COUNT }, () => ({ sentences: [BLANK_SENTENCE] })) };
  }
}

/** Creates a story without the server. Resolves to null if `signal` was aborted: the device's model cannot be stopped. */
export async function writeLocalDraft(
  dependencies: Dependencies,
  { writer, form, signal }: { writer: LocalWriter; form: NewStoryForm; signal: AbortSignal },
): Promise<Story | null> {
  const draft = await createDraft(dependencies, writer, form);
  if (signal.aborted) {
    return null;
  }
  return createStoryFromDraft(dependencies, { storyId: dependencies.services.createUuid(), form, writer, draft });
}
