/** Applied in order. The last two rows leave no "must" or "never" that `validateDraft` rejects. */
const SOFTER_WORDINGS: [pattern: RegExp, replacement: string][] = [
  // "never run", but not "never flown" or "don't like"
  [
    /^(?:(?:must|should)(?:n['’]?t| not| never)|never(?! been| had| \w+(?:ed|en|wn|ne|[^s]s)\b)|do not|don['’]t)(?: ever)? (?!like|want|know)/i,
    'I will try not to ',
  ],
  // "never been on a plane"
  [/^never (?=been|had|\w+(?:ed|en|wn|ne)\b)/i, 'I have not '],
  // "has to wait"
  [/^(?:must|should|ha(?:ve|s) to|needs? to) (?:always )?/i, ''],
  // "I must not run"
  [/\bmust(?:n['’]?t| not| never)(?: ever)?\b/gi, 'will try not to'],
  // "I must wait", but not "I must be tired"
  [/\b(I|we|you|he|she|they) must(?: always)?(?: try to)?\b(?! be| have| feel)/gi, '$1 will try to'],
  [/\ba must\b/gi, 'important'],
  // "he will never sit"
  [/\b(have|has|had|will|would|can|should|is|are|am|was|were|ve|ll) never\b/gi, '$1 not'],
  [/\bmust\b/gi, 'may need to'],
  [/\bnever\b/gi, 'rarely'],
];

export function softenCommands(fragment: string): string {
  let softenedFragment = fragment;
  for (const [pattern, replacement] of SOFTER_WORDINGS) {
    softenedFragment = softenedFragment.replace(pattern, replacement);
  }
  return softenedFragment;
}
