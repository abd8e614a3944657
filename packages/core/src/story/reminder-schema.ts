import { z } from 'zod';

const recurrenceSchema = z.discriminatedUnion('kind', [
  // Weekdays are numbered as by Date.getDay: 0 is Sunday.
  z.object({ kind: z.literal('weekly'), weekdays: z.array(z.int().min(0).max(6)).min(1).max(7) }),
  z.object({ kind: z.literal('once'), date: z.iso.date() }),
]);

export const reminderSchema = z.object({
  id: z.uuid(),
  storyId: z.uuid(),
  recurrence: recurrenceSchema,
  /** HH:mm in the device's time zone. */
  time: z.iso.time({ precision: -1 }),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
