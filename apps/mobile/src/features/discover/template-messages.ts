import type { ReportReason } from '@social-story/core/api/reports.ts';
import type { OwnTemplate } from '@social-story/core/api/templates.ts';
import type { TextViolationReason } from '@social-story/core/api/text-violation.ts';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ApiErrorMessages } from '../../components/error-message.ts';
import type { IconSource } from '../../components/icon.tsx';
import type { ColorToken } from '../../components/theme.ts';

export const TEMPLATE_ERROR_MESSAGES: ApiErrorMessages = { not_found: 'This template is no longer in Discover.' };

export const REPORT_REASONS: { reason: ReportReason; title: string }[] = [
  { reason: 'unsafe', title: 'Unsafe or harmful' },
  { reason: 'inaccurate', title: 'Wrong or misleading' },
  { reason: 'spam', title: 'Spam or advertising' },
  { reason: 'other', title: 'Something else' },
];

export const VIOLATION_MESSAGES: Record<TextViolationReason, string> = {
  contact_details: 'Remove the phone number, email or address.',
  link: 'Remove the link or website.',
  offensive_language: 'Remove the words that may offend.',
  harmful_advice: 'This reads as harmful advice, such as punishment, restraint, a cure or a secret from parents.',
};

interface StateLabel {
  title: string;
  description: string;
  icon: IconSource;
  color: ColorToken;
}

export const STATE_LABELS: Record<OwnTemplate['state'], StateLabel> = {
  published: {
    title: 'Published',
    description: 'Other people can find and copy it in Discover.',
    icon: CircleCheck,
    color: 'accent',
  },
  rejected: {
    title: 'Not published',
    description: 'The text check found something to change.',
    icon: CircleAlert,
    color: 'warning',
  },
  withdrawn: { title: 'Withdrawn', description: 'It is no longer in Discover.', icon: EyeOff, color: 'textSecondary' },
  hidden: {
    title: 'Hidden for review',
    description: 'People reported it. It stays hidden until a moderator checks it.',
    icon: Flag,
    color: 'warning',
  },
  removed: {
    title: 'Removed',
    description: "A moderator removed it. It can't be published again.",
    icon: Ban,
    color: 'danger',
  },
};
