const MEGABYTE = 1_000_000;

/** Lengths are in UTF-16 code units. */
export const STORY_LIMITS = {
  titleLength: 80,
  situationMinLength: 3,
  situationLength: 120,
  readerNameLength: 40,
  placeLength: 120,
  personLength: 60,
  personCount: 10,
  stepLength: 200,
  stepCount: 8,
  longAnswerLength: 400,
  sentenceLength: 240,
  sentencesPerPage: 10,
  /** Applies when a page is added. A merge may exceed it, so the schema does not enforce it. */
  pageCount: 60,
  symbolsPerPicture: 3,
  picturePromptLength: 8000,
  sceneElementCount: 12,
  sceneNameLength: 60,
  sceneDescriptionLength: 200,
  activityPromptLength: 140,
  breathCount: 10,
  narrationDurationMs: 180_000,
  imageBytes: 1.5 * MEGABYTE,
  narrationBytes: 5 * MEGABYTE,
  documentBytes: MEGABYTE,
} as const;

export type StoryLimitName = keyof typeof STORY_LIMITS;

/** Thrown by an edit that would exceed a limit. The document is unchanged. */
export class StoryLimitError extends Error {
  readonly limitName: StoryLimitName;

  constructor(limitName: StoryLimitName) {
    super(`${limitName} exceeds its limit of ${STORY_LIMITS[limitName]}`);
    this.name = 'StoryLimitError';
    this.limitName = limitName;
  }
}
