import type { Writer } from '@social-story/core/story/story-schema.ts';
import Cloud from 'lucide-react-native/icons/cloud';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { IconSource } from '../../components/icon.tsx';
import type { ColorToken } from '../../components/theme.ts';
import type { Dependencies } from '../../use-cases/dependencies.ts';

export const WRITERS: Record<Writer, { title: string; description: string; icon: IconSource; tint: ColorToken }> = {
  cloud: { title: 'Cloud writer', description: 'AI writes a draft for you to review.', icon: Cloud, tint: 'tintSky' },
  device: {
    title: 'On-device writer',
    description: 'AI writes a draft on this device.',
    icon: Smartphone,
    tint: 'tintLilac',
  },
  outline: {
    title: 'Start from my answers',
    description: 'Your answers become pages.',
    icon: ListOrdered,
    tint: 'tintMint',
  },
  hand: { title: 'Write by hand', description: 'Begin with blank pages.', icon: Pencil, tint: 'tintPeach' },
};

const DEVICE_WRITER_REASONS = {
  available: null,
  unsupported: 'Not available. This device has no suitable built-in language model.',
  'not-ready': 'Not available. It needs Apple Intelligence to be turned on and ready.',
};

/** Null if `writer` can be used. */
export function getUnavailableReason({ services, stores }: Dependencies, writer: Writer): string | null {
  if (writer === 'device') {
    return DEVICE_WRITER_REASONS[services.languageModel.getAvailability()];
  }
  if (writer === 'cloud' && stores.session.account?.aiProviderName === null) {
    return 'Not available right now.';
  }
  return null;
}
