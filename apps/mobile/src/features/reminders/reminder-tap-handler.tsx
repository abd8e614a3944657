// SLOT
import type { ReactNode } from 'react';

export function ReminderTapHandler(): ReactNode {
  return null;
}
