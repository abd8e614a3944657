import { createPhrasePattern, joinAlternatives } from '@social-story/core/sentences/words.ts';
import { find } from 'linkifyjs';
import { DISGUISED_DOT } from './links.ts';
import { hasPhoneNumber } from './phone-numbers.ts';

/** "jane [at] example [dot] org" or "jane at gmail" */
const DISGUISED_EMAIL = createPhrasePattern(`
  \\w+ ?(?:[([{]at[)\\]}]|@) ?[\\w-]+(?:\\.|${DISGUISED_DOT})[a-z]{2,},
  \\w+(?: at | ?@ ?)(?:gmail|yahoo|hotmail|outlook|icloud|protonmail|aol),
  (?:e-?mail|write to|contact|reach|message) (?:\\S+ ){1,6}at [\\w-]+(?:\\.|${DISGUISED_DOT})(?:com|org|net|edu|co)
`);

const SOCIAL_NETWORK = joinAlternatives(`
  instagram, insta, snapchat, tiktok, facebook, twitter, discord, telegram, whatsapp, kik, roblox, venmo, youtube
`);
const AT_HANDLE = /(?<![\w@])@[a-z_][\w.]{2,}/i;
/** "My Roblox name is sam_12" or "Follow us on Instagram" */
const NAMED_HANDLE = createPhrasePattern(`
  (?:${SOCIAL_NETWORK}|username|gamertag)(?: name| handle| id)?(?: is| at| as|:) [a-z]+[_.#\\d]\\w*\\w,
  (?<=^|please )(?:follow|add|dm|message|find) (?:me|us) on ${SOCIAL_NETWORK}
`);

const STREET_TYPE = joinAlternatives(
  'street, st, avenue, ave, road, rd, boulevard, blvd, lane, ln, crescent, terrace, parkway, highway',
);
/** Street types that are also everyday words. */
const AMBIGUOUS_STREET_TYPE = joinAlternatives(
  'Drive, Dr(?!\\.? [A-Z]), Court, Ct, Way, Place, Pl, Close, Circle, Square, Trail, Gardens, Grove, Loop, Row',
);
/** A word of a street's name, unlike those in "2 episodes of Sesame Street" or "3 cars on the road". */
const NAME_WORD = `(?!${joinAlternatives(`
  of, the, an?, on, in, to, at, and, or, is, my, our, down, up, from, across, along, by, we, i, minutes?, blocks?, bus,
  [ap]m, o'clock, sesame, busy, lane, way, big, more
`)} )[\\w'.-]+ `;
const HOUSE_NUMBER = '(?<![:\\d])\\b\\d{1,5}[a-zA-Z]?,? ';
/** "12 oak lane" */
const STREET_ADDRESS = new RegExp(
  `(?<!\\b(?:bus|route|room|number) )${HOUSE_NUMBER}(?:${NAME_WORD}){1,3}${STREET_TYPE}\\b(?! signs?| lights?| rules| safety)`,
  'i',
);
/** "4 Kestrel Close" */
const CAPITALIZED_ADDRESS = new RegExp(`${HOUSE_NUMBER}(?:[A-Z][\\w'.-]* ){1,3}${AMBIGUOUS_STREET_TYPE}\\b`);
/** "I live at 12 Oakfield" */
const ANNOUNCED_ADDRESS = new RegExp(`\\b(?:lives? at|address is|address:) ${HOUSE_NUMBER}[a-z]`, 'i');
/** "My house is number 12 on Oak Lane" */
const DESCRIBED_ADDRESS = new RegExp(
  `\\b(?:house|home|live)\\b.{0,20}\\bnumber \\d+,? (?:on|in) (?:${NAME_WORD}){1,3}${STREET_TYPE}\\b`,
  'i',
);
/** "P.O. Box 12" */
const POST_OFFICE_BOX = /\bP\.? ?O\.? Box \d/i;
/** "IL 62704" (US), "LS6 2AB" (UK) or "K1A 0B1" (Canada) */
const POSTAL_CODE = /\b(?:[A-Z]{2} \d{5}|[A-Z]{1,2}\d[A-Z\d]? \d(?!AM|PM)[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)\b/;
/** "Calle Mayor 5", "Hauptstraße 5" or "5 rue Verte" */
const NON_ENGLISH_ADDRESS =
  /(?:\b(?:Calle|Avenida|Rua) (?:\p{L}+,? ){1,3}|(?:straße|strasse|straat) )\d|\d,? rue \p{L}/u;
const ADDRESS_PATTERNS = [
  STREET_ADDRESS,
  CAPITALIZED_ADDRESS,
  ANNOUNCED_ADDRESS,
  DESCRIBED_ADDRESS,
  POST_OFFICE_BOX,
  POSTAL_CODE,
  NON_ENGLISH_ADDRESS,
];

export function hasContactDetails(sentence: string): boolean {
  return (
    find(sentence, 'email').length > 0 ||
    [DISGUISED_EMAIL, AT_HANDLE, NAMED_HANDLE, ...ADDRESS_PATTERNS].some((pattern) => pattern.test(sentence)) ||
    hasPhoneNumber(sentence)
  );
}
