import type { ApiErrorMessages } from '../../components/error-message.ts';
import { CLOUD_OFFLINE_MESSAGE } from '../consent/use-cloud-access.tsx';

const NO_RESPONSE_MESSAGE = "The draft didn't arrive. Trying again won't use a second credit.";

export const DRAFT_ERROR_MESSAGES: ApiErrorMessages = {
  offline: CLOUD_OFFLINE_MESSAGE,
  unreachable: NO_RESPONSE_MESSAGE,
  timeout: NO_RESPONSE_MESSAGE,
  invalid_response: NO_RESPONSE_MESSAGE,
};
