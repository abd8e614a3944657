// SLOT
import type { ReactNode } from 'react';

export function DiscoverSettingsSection(): ReactNode {
  return null;
}
