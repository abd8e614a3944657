import type { DraftAnswers, DraftRequest } from '@social-story/core/drafts/draft-schema.ts';
import { maskReaderName } from '@social-story/core/story/reader-name.ts';
import { normalizeText } from '@social-story/core/story/text-schema.ts';
import { compact } from 'es-toolkit';
import type { NewStoryForm } from '../storage/new-story-form.ts';

function mapAnswerTexts(form: NewStoryForm, transform: (text: string) => string): NewStoryForm {
  return {
    ...form,
    situation: transform(form.situation),
    place: transform(form.place),
    people: compact(form.people.map(transform)),
    steps: compact(form.steps.map(transform)),
    hard: transform(form.hard),
    helps: transform(form.helps),
  };
}

/** Trims every answer and drops blank people and steps. */
export function normalizeForm(form: NewStoryForm): NewStoryForm {
  return { ...mapAnswerTexts(form, normalizeText), readerName: normalizeText(form.readerName) };
}

/** The answered questions only. */
export function getDraftAnswers({ situation, place, people, steps, hard, helps }: NewStoryForm): DraftAnswers {
  return {
    situation,
    ...(place !== '' && { place }),
    ...(people.length > 0 && { people }),
    ...(steps.length > 0 && { steps }),
    ...(hard !== '' && { hard }),
    ...(helps !== '' && { helps }),
  };
}

/** What a model receives: the answers of a normalized form, with the reader's name masked. */
export function buildDraftRequest(form: NewStoryForm): DraftRequest {
  const maskedForm = mapAnswerTexts(form, (text) => maskReaderName(text, form.readerName));
  return { answers: getDraftAnswers(maskedForm), ageBand: form.ageBand };
}
