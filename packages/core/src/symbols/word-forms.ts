const IRREGULAR_FORMS = new Map(
  Object.entries({
    ate: 'eat',
    being: 'be',
    bought: 'buy',
    brought: 'bring',
    built: 'build',
    came: 'come',
    children: 'child',
    chose: 'choose',
    drank: 'drink',
    drew: 'draw',
    drove: 'drive',
    feet: 'foot',
    fell: 'fall',
    felt: 'feel',
    flew: 'fly',
    forgot: 'forget',
    gave: 'give',
    geese: 'goose',
    goes: 'go',
    going: 'go',
    got: 'get',
    heard: 'hear',
    held: 'hold',
    lost: 'lose',
    lying: 'lie',
    made: 'make',
    men: 'man',
    met: 'meet',
    mice: 'mouse',
    paid: 'pay',
    ran: 'run',
    rode: 'ride',
    said: 'say',
    sang: 'sing',
    sat: 'sit',
    scarves: 'scarf',
    slept: 'sleep',
    swam: 'swim',
    teeth: 'tooth',
    threw: 'throw',
    told: 'tell',
    took: 'take',
    tying: 'tie',
    went: 'go',
    woke: 'wake',
    wolves: 'wolf',
    women: 'woman',
    won: 'win',
    wore: 'wear',
    wrote: 'write',
  }),
);

const SUFFIX_RULES: [suffix: RegExp, replacement: string][] = [
  [/(..)i(?:es|ed)$/, '$1y'], // babies, cried
  [/(..[^s])s$/, '$1'], // shoes
  [/(s|x|z|ch|sh|o)es$/, '$1'], // brushes
  [/(..)(?:ing|ed)$/, '$1e'], // riding
  [/(.)\1(?:ing|ed)$/, '$1'], // running
];
const VERB_SUFFIX = /(?:ing|ed)$/;
// Such a word doubles its last letter before a suffix, so "caring" and "stared" are not forms of "car" and "star".
const SHORT_CLOSED_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

/** A lowercase English word, followed by each base form that it may be an inflection of. */
export function listWordForms(word: string): string[] {
  const irregularBase = IRREGULAR_FORMS.get(word);
  if (irregularBase) {
    return [word, irregularBase];
  }
  const forms = [word];
  const verbStem = word.replace(VERB_SUFFIX, '');
  if (verbStem.length > 2 && !SHORT_CLOSED_SYLLABLE.test(verbStem)) {
    forms.push(verbStem);
  }
  for (const [suffix, replacement] of SUFFIX_RULES) {
    forms.push(word.replace(suffix, replacement));
  }
  return [...new Set(forms)];
}

/** Lowercase words without accents, apostrophes or clitics: "she’ll" is "she", not "shell". */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}|['’](?:s|d|m|ll|re|ve)\b|['’]/gu, '');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
