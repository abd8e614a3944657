// SLOT
import type { ReactNode } from 'react';

export function DeleteAccountSection(): ReactNode {
  return null;
}
