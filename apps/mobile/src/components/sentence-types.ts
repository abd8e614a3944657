import type { SentenceType } from '@social-story/core/story/page-schema.ts';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Signpost from 'lucide-react-native/icons/signpost';
import type { IconSource } from './icon.tsx';

export const SENTENCE_TYPES: Record<SentenceType, { label: string; description: string; icon: IconSource }> = {
  descriptive: { label: 'Descriptive', description: 'A fact: what happens, where, and who is there', icon: Eye },
  perspective: { label: 'Perspective', description: 'What someone feels, thinks or knows', icon: MessageCircle },
  directive: { label: 'Directive', description: 'Something the reader can do or try', icon: Signpost },
  affirmative: { label: 'Affirmative', description: 'Reassurance, or a shared value', icon: Heart },
};
