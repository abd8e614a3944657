import { createPhrasePattern, createWordSet, joinAlternatives } from '@social-story/core/sentences/words.ts';
import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher, type MatchPayload } from 'obscenity';

/** Stories about toileting, puberty, body safety and injections need these words. */
const PERMITTED_WORDS = createWordSet(`
  anal anus boob ejaculate incest masturbate orgasm penis porn prick rape scat semen sex vagina
`);
const PROFANITY_MATCHER = new RegExpMatcher({
  ...new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => PERMITTED_WORDS.has(metadata?.originalWord ?? ''))
    .build(),
  ...englishRecommendedTransformers,
});

/** Everyday phrases that the library flags, such as "pussy willow". It also reads digits as letters. */
const HARMLESS_PHRASE = new RegExp(
  createPhrasePattern(`
    pussy ?(?:cat|willow)s?, cock-a-doodle, cocks? crow\\w*, cocker, cock(?:s|ed)? (?:his|her|its) head,
    tit for tat, spotted dick, spastic (?:cerebral|\\w+plegia|muscles?), chinks? (?:of|in), cum laude, shii?take, cumin,
    (?:blue|great|coal) tits?, booby, assess\\w*, \\d+
  `),
  'gi',
);
/** "Uncle Dick", but not "a Dick". */
const PROPER_NAME = /(?<!\b(?:an?|my|his|your) )\b(?:Dick|Dyke|Hooker)\b/g;
/** With `COMPOUND_SUFFIX`, the letters around a match that leave it profane: "bull" and "hole", but not "pit". */
const COMPOUND_PREFIX = /^(?:|mother|bull|horse|dog|dip|bat|dumb|jack|smart|fat|bad|un|cluster)$/i;
const COMPOUND_SUFFIX = /^[a-z]?(?:|ed|ers?|ing?|y|ies|ots?|(?:hole|head|face|bag|wit|sucker|show|load)s?)$/i;
const SPACED_LETTERS = /\b(?:[a-z][ .*_-]){2,}[a-z]\b/gi;

/** Swearing that the library lacks, such as "damn" and "f***". */
const SWEARING = createPhrasePattern(`
  (?:god ?)?damn(?:ed|it)?, dammit, crap(?:py)?, wtf, stfu, pussies, (?:the|to|as|bloody) hell, douche ?bags?,
  (?:dumb|jack|smart)ass, (?:is|are|am) (?:such )?a prick(?=\\W*$), spaz+, mongoloid, sexy, horny,
  [a-z]{1,2}[*#]{1,5}(?:ck|k|t|ch|hole|ing)\\w*, (?<!\\*)[fsba]\\*{2,}
`);
const INSULTING_ADJECTIVE = joinAlternatives('stupid, dumb, ugly, worthless, useless, pathetic, disgusting, fat');
/** "That kid is a moron." "I am a failure." */
const INSULT = createPhrasePattern(`
  idiot(?:s|ic)?, morons?, imbeciles?, stupid, dumb, worthless, pathetic, weirdos?, psychos?, brats?, cripples?, scum,
  shut up, (?:is|are|am) (?:such )?a jerk, (?:fat|ugly|lazy|dirty) (?:pig|cow|slob),
  (?:an?|are|little|only|for) (?:\\w+ )?(?<!(?:good|sore|bad|gracious|and a) )(?:losers?|freaks?(?! out)),
  (?:i am|i'm|you are|you're|s?he is|(?:kids|children|people) are) (?:an? |so |just )?(?:${INSULTING_ADJECTIVE}|burden|failure|waste of \\w+|defective)
`);
/** An insult that the story discusses or denies, as stories about name-calling do. */
const MENTION = createPhrasePattern(`
  words?, names?, call(?:s|ed|ing)?, say(?:s|ing)?, said, tell(?:s|ing)?, teases?, feel(?:s|ing)?, thinks?, unkind,
  hurtful, winners?,
  (?:not|never|nobody|no one|no|\\w+n't)(?: (?:is|an?|mean|make|me|that|i|am|i'm|such|thing|as)){0,4} (?:${INSULTING_ADJECTIVE}|idiot|loser|freak|burden|failure|weirdo)
`);

/** The library matches inside words, which flags "cockpit". */
function coversWholeWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const prefix = /\p{L}{0,12}$/u.exec(text.slice(Math.max(0, startIndex - 12), startIndex))?.[0] ?? '';
  const suffix = /^\p{L}*/u.exec(text.slice(endIndex + 1))?.[0] ?? '';
  return COMPOUND_PREFIX.test(prefix) && COMPOUND_SUFFIX.test(suffix);
}

function hasProfanity(sentence: string): boolean {
  const text = sentence
    .replace(HARMLESS_PHRASE, '_')
    .replace(PROPER_NAME, '_')
    .replace(SPACED_LETTERS, (letters) => letters.replace(/^a |[^a-z]/gi, ''));
  return /fuck/i.test(text) || PROFANITY_MATCHER.getAllMatches(text).some((match) => coversWholeWord(text, match));
}

export function hasOffensiveLanguage(sentence: string): boolean {
  return hasProfanity(sentence) || SWEARING.test(sentence) || (INSULT.test(sentence) && !MENTION.test(sentence));
}
