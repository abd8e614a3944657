import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Note } from '../../components/note.tsx';
import { useSyncSummary } from './use-sync-summary.ts';

export function SyncSummaryNote(): ReactNode {
  const summary = useSyncSummary();
  return summary !== null && <Note icon={RefreshCw} text={summary.shortText} />;
}
