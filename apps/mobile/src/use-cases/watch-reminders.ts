// SLOT
import type { Dependencies } from './dependencies.ts';

/** Returns the function that stops it. */
export function watchReminders(_dependencies: Dependencies): () => void {
  return () => undefined;
}
