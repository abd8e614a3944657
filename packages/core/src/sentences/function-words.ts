import { createWordSet } from './words.ts';

export const DETERMINERS = createWordSet(`
  a an the my your his her its our their this that these those some any each every another other both all no many more
  lots few several one two three four five six seven eight nine ten twenty
`);

export const SUBJECT_PRONOUNS = createWordSet('i we you he she it they');

export const OBJECT_PRONOUNS = createWordSet(`
  me us you him her it them myself yourself someone somebody something everyone everything anyone anything others
`);

export const PREPOSITIONS = createWordSet(`
  about above across after along around at before behind beside between by during for from in inside into like near next
  of on onto outside over past through to toward towards under with without
`);

export const PARTICLES = createWordSet('up down out off away back still together again here there first wide close');

export const SUBORDINATORS = createWordSet(`
  when whenever if while until unless because so although though since once where what who which how why whether
`);

/** A regular expression source. */
export const POSSESSIVE = '(?:my|your|his|her|our|their)';
