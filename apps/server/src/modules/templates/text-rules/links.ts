import { createWordSet, joinAlternatives } from '@social-story/core/sentences/words.ts';
import { find } from 'linkifyjs';

/** Many other top-level domains are words, so "home.It" and "school.today" are only missing a space. */
const UNAMBIGUOUS_DOMAINS = createWordSet(`
  com org net edu gov info biz io co ly gg tv app dev xyz ai uk ca au nz ie de fr nl ru cn eu online site blog link club shop
`);

/** Two sentences run together, as in "I stay at home.it is late". */
const MISSING_SPACE =
  /^(?:home|school|night|work|lunch|recess|bedtime|first|me|\d+)\.|\.(?:it|so|my|no|at|in|to|is|now|today)$/;
/** The text before the domain in "More stories at example.fun". */
const LINK_INTRODUCTION =
  /(?:^(?:visit|see|go to|check out)|\bat|\b(?:website|site|blog|download|stories|more)(?: is| at| on|:)?) $/i;

export const DISGUISED_DOT = '(?: ?[([{] ?(?:dot|\\.) ?[)\\]}] ?| dot | \\. ?)';
/** "hxxp://", "www example" or "example [dot] com" */
const DISGUISED_LINK = new RegExp(
  joinAlternatives(`
    \\bh(?:tt|xx)ps? ?: ?/, \\bwww(?:\\.| ), \\w${DISGUISED_DOT}(?:com|org|net|edu|gov|io|co|ly|info)\\b
  `),
  'i',
);

function isDeliberateLink(url: string, textBefore: string): boolean {
  const topLevelDomain = url.slice(url.lastIndexOf('.') + 1).toLowerCase();
  return (
    url.includes('/') ||
    UNAMBIGUOUS_DOMAINS.has(topLevelDomain) ||
    (LINK_INTRODUCTION.test(textBefore) && url === url.toLowerCase() && !MISSING_SPACE.test(url))
  );
}

export function hasLink(sentence: string): boolean {
  return (
    DISGUISED_LINK.test(sentence) ||
    find(sentence, 'url').some(({ value, start }) => isDeliberateLink(value, sentence.slice(0, start)))
  );
}
