import type { Reading } from '@social-story/core/story/reading-schema.ts';
import type { Dependencies } from './dependencies.ts';

/** Does nothing while the history is switched off. */
export function logReading({ services, stores }: Dependencies, reading: Omit<Reading, 'id' | 'finishedAt'>): void {
  if (stores.readerSettings.get().isHistoryEnabled) {
    stores.readings.saveItem({ ...reading, id: services.createUuid(), finishedAt: services.clock.now().toISOString() });
  }
}
