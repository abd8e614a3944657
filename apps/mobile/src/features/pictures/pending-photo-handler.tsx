// SLOT
import type { ReactNode } from 'react';

export function PendingPhotoHandler(): ReactNode {
  return null;
}
