/** In points. */
export interface Size {
  width: number;
  height: number;
}

export interface PaperSize extends Size {
  name: 'A4' | 'Letter';
}

const A4: PaperSize = { name: 'A4', width: 595, height: 842 };
const LETTER: PaperSize = { name: 'Letter', width: 612, height: 792 };
const LETTER_REGIONS = new Set('AS BZ CA CL CO CR DO GT GU MP MX NI PA PH PR SV US VE VI'.split(' '));

/** `region` is an ISO 3166-1 alpha-2 code. */
export function getPaperSize(region: string | null): PaperSize {
  return region !== null && LETTER_REGIONS.has(region) ? LETTER : A4;
}
