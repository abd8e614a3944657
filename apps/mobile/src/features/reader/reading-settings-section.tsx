// SLOT
import type { ReactNode } from 'react';

export function ReadingSettingsSection(): ReactNode {
  return null;
}
