import { reminderSchema, type Reminder } from '@social-story/core/story/reminder-schema.ts';
import type { Dependencies } from './dependencies.ts';
import { requestPermission } from './permissions.ts';

/** Saves `reminder` before the permission prompt, so it is kept whatever the user chooses there. */
export async function saveReminder(dependencies: Dependencies, reminder: Reminder): Promise<void> {
  dependencies.stores.reminders.saveItem(reminderSchema.parse(reminder));
  if (reminder.enabled) {
    await requestPermission(dependencies, 'notifications');
  }
}
