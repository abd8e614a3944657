import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { z } from 'zod';
import { createFieldSchema } from '../../components/field-schema.ts';
import type { NewStoryForm } from '../../storage/new-story-form.ts';

const formLimitsSchema = z.object({
  situation: createFieldSchema(STORY_LIMITS.situationLength).min(
    STORY_LIMITS.situationMinLength,
    `Describe the situation in ${STORY_LIMITS.situationMinLength} or more characters.`,
  ),
  readerName: createFieldSchema(STORY_LIMITS.readerNameLength),
  place: createFieldSchema(STORY_LIMITS.placeLength),
  people: z.array(createFieldSchema(STORY_LIMITS.personLength)),
  steps: z.array(createFieldSchema(STORY_LIMITS.stepLength)),
  hard: createFieldSchema(STORY_LIMITS.longAnswerLength),
  helps: createFieldSchema(STORY_LIMITS.longAnswerLength),
});

/** Messages by field path, such as `place` or `steps.2`. */
export type FormErrors = Partial<Record<string, string>>;

export function getFormErrors(form: NewStoryForm): FormErrors {
  const issues = formLimitsSchema.safeParse(form).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
}

export function isFormValid(form: NewStoryForm): boolean {
  return formLimitsSchema.safeParse(form).success;
}
