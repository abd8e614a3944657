/** Symbol names and inflections that usually mean something else in a story. */
const MISLEADING_WORDS = [
  'bat',
  'booked',
  'clamp',
  'cricket',
  'gear',
  'kinds',
  'label',
  'link',
  'mate',
  'ram',
  'ring',
  'rock',
  'rose',
  'scroll',
  'seal',
  'thread',
  'trained',
  'training',
];

/** Phrases in which a vocabulary word loses its usual meaning. */
const MISLEADING_PHRASES = [
  'bear with',
  'bug me',
  'cannot bear',
  'cant bear',
  'count on',
  'feel like',
  'hand in',
  'hand out',
  'kind of',
  'look after',
  'look like',
  'on the other hand',
  'period of',
  'run out',
  'sound like',
  'stand for',
  'stop working',
  'the rest of',
];

/** Terms that suggest no symbol. */
export const IGNORED_TERMS = [...MISLEADING_WORDS, ...MISLEADING_PHRASES];
