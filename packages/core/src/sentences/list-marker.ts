// U+F0A7 and U+F0B7 are the bullets that Word puts on the clipboard.
const BULLET = /^(?:[•◦▪▫‣⁃·・●○■□☐◆➢➤►→✓✔\uf0a7\uf0b7]\ufe0f?\s*|[-–—*+>](?:\s+|$)|-(?=\p{L}))/u;
/** "1.", "(2)", "3 -", "a)" or "b." */
const ITEM_NUMBER = /^(?:\(?\d{1,2}(?:\.?\)|[.、]| [-–])\s*(?=[\p{L}"“¿¡[])|\(?[a-zA-Z]\)\s+|[a-h]\.\s+)/u;

/** Trims `line` and removes its leading bullet or item number. */
export function removeListMarker(line: string): string {
  return line.trim().replace(BULLET, '').replace(ITEM_NUMBER, '');
}

export function hasListMarker(line: string): boolean {
  return removeListMarker(line) !== line.trim();
}
