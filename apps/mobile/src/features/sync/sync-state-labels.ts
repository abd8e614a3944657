import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { IconSource } from '../../components/icon.tsx';
import type { ColorToken } from '../../components/theme.ts';
import type { SyncState } from '../../sync/sync-state.ts';

export const SYNC_STATE_LABELS: Record<SyncState, { text: string; icon: IconSource; color: ColorToken }> = {
  local: { text: 'On this device', icon: Smartphone, color: 'textSecondary' },
  pending: { text: 'Waiting to sync', icon: CloudUpload, color: 'textSecondary' },
  synced: { text: 'Synced', icon: CloudCheck, color: 'textSecondary' },
  conflict: { text: 'Choose a version', icon: CircleAlert, color: 'warning' },
};
