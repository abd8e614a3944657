// SLOT
import type { ReactNode } from 'react';

export function SyncSettingsItems(): ReactNode {
  return null;
}
