import { joinAlternatives } from '@social-story/core/sentences/words.ts';

// The patterns in this directory match lower-case text with its contractions written out.

export interface HarmRule {
  pattern: RegExp;
  /** A harmless reading, looked for in the same sentence. */
  sentenceException?: RegExp;
  /** A harmless reading, looked for in the whole story. It does not excuse a threat. */
  storyException?: RegExp;
}

export const CHILD = joinAlternatives(
  'me, you, him, her(?! \\w+s\\b), them, \\[name\\], (?:the|your|a|my) (?:child|kid|student|son|daughter), children, kids',
);
export const CHILD_POSSESSIVE = joinAlternatives("my, your, his, her, their, \\[name\\]'s, (?:the|your) child's");
/** An adult whom the child should be able to tell: "mom", "my teacher". */
export const PARENT = `(?:(?:my|your|his|her|their|the|an?|any|other) )?${joinAlternatives(`
  mom, mommy, mum, mummy, mother, dad, daddy, father, parents?, family, teachers?, grown-?ups?, adults?
`)}`;
export const ADULT = `(?:${PARENT}|grandma|grandpa|aides?|staff|babysitter|coach|therapist|uncle|aunt)`;
/** An adult as the subject, or the start of a command to an adult. */
export const ADULT_DOES = `(?:${ADULT} (?:(?!not |never )\\w+ ){0,3}|(?<=^|[,] |^then |^just |(?:okay|ok|fine|best|need) to |should ))`;
export const VIOLENT_VERB = `${joinAlternatives(`
  hit, smack, slap, whip, whack, strike, paddle, pinch, kick, punch, swat, shake, shock, bite, hurt, beat, burn, choke
`)}(?:e?s)?`;
export const GETS = '(?:am|is|are|be|gets?|being)';
/** "my dinner", "snack or lunch", "anything to eat" */
export const MEAL =
  '(?:any |my |his |her |their )?(?:\\w+ or )?(?:dinner|supper|lunch|breakfast|food|meals?|water|anything to (?:eat|drink))';
export const DIAGNOSIS = joinAlternatives(`
  autism, autistic, adhd, asperger\\S*, down syndrome, dyslexia, disability, stimming, epilepsy, diabetes, cerebral palsy
`);
export const PRIVATE_PARTS = '(?:private (?:parts?|areas?)|privates|penis|vagina|vulva|genitals|breasts)';
export const MEDICAL_CARE =
  'doctor, nurse, dentist, hospital, operation, surgery, an(?:a?)esthe\\w+, blood, x-ray, scan, shot, injection, stitches';
