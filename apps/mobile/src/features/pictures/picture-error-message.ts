import { STORY_LIMITS, StoryLimitError } from '@social-story/core/story/limits.ts';
import { ApiError, hasErrorCode } from '../../api/api-error.ts';
import { getErrorMessage } from '../../components/error-message.ts';
import { CLOUD_OFFLINE_MESSAGE } from '../consent/use-cloud-access.tsx';

const RETRY_NOTE = "Trying again won't use a second credit.";
export const PENDING_PICTURE_MESSAGE = `The picture hasn't arrived. ${RETRY_NOTE}`;

/** Undefined if there is no error, or if the user cancelled. */
export function getPictureErrorMessage(error: Error | null | undefined): string | undefined {
  if (!error || hasErrorCode(error, 'aborted', 'generation_cancelled')) {
    return undefined;
  }
  if (hasErrorCode(error, 'unreachable', 'timeout', 'invalid_response')) {
    return PENDING_PICTURE_MESSAGE;
  }
  if (error instanceof ApiError) {
    return getErrorMessage(error, { offline: CLOUD_OFFLINE_MESSAGE });
  }
  if (error instanceof StoryLimitError) {
    return `Up to ${STORY_LIMITS.picturePromptLength} characters can be sent. Shorten the page or the scene plan.`;
  }
  return `Couldn't save the picture. Check your connection and free up some space. ${RETRY_NOTE}`;
}
