import { STORY_LIMITS, StoryLimitError, type StoryLimitName } from '@social-story/core/story/limits.ts';
import { ApiError, type ApiErrorCode } from '../api/api-error.ts';
import { StorageWriteError } from '../storage/record-storage.ts';

export type ApiErrorMessages = Partial<Record<ApiErrorCode, string>>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_MESSAGE = "We can't reach the server right now. Please try again soon.";

const API_ERROR_MESSAGES: ApiErrorMessages = {
  offline: "You're offline. Connect to the internet and try again.",
  unreachable: SERVER_MESSAGE,
  timeout: SERVER_MESSAGE,
  invalid_response: SERVER_MESSAGE,
  service_unavailable: SERVER_MESSAGE,
  unauthorized: 'Please sign in again.',
  rate_limited: 'That was too many tries. Please wait a while and try again.',
  feature_not_configured: "This isn't available right now.",
  invalid_code: "That code isn't right, or it has expired. Check it or ask for a new one.",
  mail_unavailable: "We couldn't send the email. Please try again soon.",
  consent_required: 'Cloud writing and pictures are turned off.',
  no_credits: 'You have no credits left.',
  generation_failed: "Couldn't finish – no credit used",
};

const LIMIT_MESSAGES: Partial<Record<StoryLimitName, string>> = {
  pageCount: `A story can have up to ${STORY_LIMITS.pageCount} pages.`,
  sentencesPerPage: `A page can have up to ${STORY_LIMITS.sentencesPerPage} sentences.`,
  sentenceLength: `A sentence can have up to ${STORY_LIMITS.sentenceLength} characters.`,
  titleLength: `A title can have up to ${STORY_LIMITS.titleLength} characters.`,
  situationLength: `The situation can have up to ${STORY_LIMITS.situationLength} characters.`,
  activityPromptLength: `An activity can have up to ${STORY_LIMITS.activityPromptLength} characters.`,
};

/** The user's wording for `error`. A feature passes `overrides` for its own error codes. */
export function getErrorMessage(error: unknown, overrides: ApiErrorMessages = {}): string {
  if (error instanceof ApiError) {
    return overrides[error.code] ?? API_ERROR_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
  }
  if (error instanceof StoryLimitError) {
    return LIMIT_MESSAGES[error.limitName] ?? FALLBACK_MESSAGE;
  }
  if (error instanceof StorageWriteError) {
    return "Couldn't save. Free up some space on this device and try again.";
  }
  return FALLBACK_MESSAGE;
}
