const DEFAULT_BASE_NAME = 'Story';
/** Other characters are reserved in some file system or in file URIs. U+200C is part of Persian spelling. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}\u200c'’,.!&()_-]+/gu;

/** One path segment that is valid on phones, macOS and Windows. */
export function createFileName(title: string, extension: 'pdf' | 'zip'): string {
  const baseName = title
    .replace(/\p{Variation_Selector}/gu, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
