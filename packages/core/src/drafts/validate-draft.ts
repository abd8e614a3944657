import { z } from 'zod';
import { maskQuotations } from '../sentences/quotations.ts';
import { languageSchema } from '../story/story-schema.ts';
import { DRAFT_LIMITS, draftSchema, type Draft } from './draft-schema.ts';

export type DraftValidation = { isValid: true; draft: Draft } | { isValid: false; violations: string[] };

// "I have never been on a plane" states a fact, so it is not a command.
const COMMAND_WORD = /\bmust(?:n['’]?t)?\b|(?<!(?:\bha(?:ve|s|d)|['’]ve) )\bnever\b/i;
const FIRST_PERSON = /\b(?:I|me|my|we|us|our)\b/i;
const OTHER_PERSON = /\b(?:you|your|she|his)\b|\[name\] (?:is|can)\b/i;

// Models write "EN" and "pt-BR" for "en" and "pt".
const languageTagSchema = z
  .string()
  .transform((tag) =>
    tag
      .trim()
      .toLowerCase()
      .replace(/[-_].*/, ''),
  )
  .pipe(languageSchema);
const outputSchema = draftSchema.extend({ language: languageTagSchema.optional() });

function listStructureViolations({ pages }: Draft): string[] {
  const { minPageCount, maxPageCount, sentencesPerPage } = DRAFT_LIMITS;
  const violations: string[] = [];
  if (pages.length < minPageCount || pages.length > maxPageCount) {
    violations.push(`pages has ${pages.length} items; expected ${minPageCount} to ${maxPageCount}`);
  }
  for (const [pageIndex, { sentences }] of pages.entries()) {
    if (sentences.length === 0 || sentences.length > sentencesPerPage) {
      violations.push(`pages.${pageIndex}.sentences has ${sentences.length} items; expected 1 to ${sentencesPerPage}`);
    }
    if (sentences.some(({ text }) => text.trim() === '')) {
      violations.push(`pages.${pageIndex}.sentences has an item with blank text`);
    }
  }
  return violations;
}

function listEnglishViolations({ pages }: Draft): string[] {
  const violations: string[] = [];
  for (const [pageIndex, { sentences }] of pages.entries()) {
    for (const [sentenceIndex, { text }] of sentences.entries()) {
      const commandWord = COMMAND_WORD.exec(text)?.[0].toLowerCase();
      if (commandWord) {
        violations.push(
          `pages.${pageIndex}.sentences.${sentenceIndex}.text contains the forbidden word "${commandWord}"`,
        );
      }
    }
  }
  const narration = pages.flatMap(({ sentences }) => sentences.map(({ text }) => maskQuotations(text))).join('\n');
  if (OTHER_PERSON.test(narration) && !FIRST_PERSON.test(narration)) {
    violations.push('pages are not in the first person; expected "I" and "my"');
  }
  return violations;
}

/** Checks a writer's output against the draft rules. A draft without `language` is checked as English. */
export function validateDraft(output: unknown): DraftValidation {
  const result = outputSchema.safeParse(output);
  if (!result.success) {
    const violations = result.error.issues.map(({ path, message }) => `${path.join('.') || 'output'}: ${message}`);
    return { isValid: false, violations };
  }
  const { title, ...untitledDraft } = result.data;
  const draft = title?.trim() ? result.data : untitledDraft;
  const isEnglish = (draft.language ?? 'en') === 'en';
  const violations = [...listStructureViolations(draft), ...(isEnglish ? listEnglishViolations(draft) : [])];
  return violations.length === 0 ? { isValid: true, draft } : { isValid: false, violations };
}
