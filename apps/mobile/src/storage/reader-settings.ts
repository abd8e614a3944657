import { z } from 'zod';

/** Every field has a default, so a record written before the field existed still loads. */
export const readerSettingsSchema = z.object({
  isHistoryEnabled: z.boolean().default(true),
});
export type ReaderSettings = z.infer<typeof readerSettingsSchema>;
