import { z } from 'zod';

export const READER_FONT_SIZES = [28, 32, 36, 40] as const;

export const readerPaletteSchema = z.enum(['automatic', 'cream', 'sky', 'sage', 'rose', 'night']);
export type ReaderPalette = z.infer<typeof readerPaletteSchema>;

/** Every field has a default, so a record written before the field existed still loads. */
export const readerSettingsSchema = z.object({
  fontSize: z.literal(READER_FONT_SIZES).default(32),
  palette: readerPaletteSchema.default('automatic'),
  isAutoPlayEnabled: z.boolean().default(false),
  isReadAloudEnabled: z.boolean().default(false),
  /** 1 is the voice's normal rate. */
  speechRate: z.number().min(0.5).max(2).default(1),
  isHistoryEnabled: z.boolean().default(true),
  isExitPasscodeRequired: z.boolean().default(false),
});
export type ReaderSettings = z.infer<typeof readerSettingsSchema>;
