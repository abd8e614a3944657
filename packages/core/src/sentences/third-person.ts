import { maskReaderName, READER_NAME_PLACEHOLDER } from '../story/reader-name.ts';

export function isThirdPersonAboutReader(text: string, readerName: string): boolean {
  if (/\b(?:I|me|my)\b/i.test(text)) {
    return false;
  }
  return /\b(?:he|she)\b/i.test(text) || maskReaderName(text, readerName).includes(READER_NAME_PLACEHOLDER);
}
