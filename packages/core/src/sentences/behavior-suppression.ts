import { POSSESSIVE } from './function-words.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

/** Precedes the opposite of a demand: "I do not have to make eye contact." */
const PERMISSION = joinAlternatives(`
  (?:not|n'?t|nobody|no one) (?:have|has|needs?) to, (?:okay|ok|fine|all right) not to, without, if I do not
`);
const CLAUSE_START = '(?:^|\\b(?:when|until|if|and|then|sometimes) )';
const SUBJECT_WORD = '(?!(?:I|we|you|is|says|child|student|hands|arms|body) )\\w{1,20} ';
/** A subject other than the reader or the reader's body: "the washing machine ", "my sister ". */
const OTHER_SUBJECT = `(?:${CLAUSE_START}(?:the|an?|my) (?:${SUBJECT_WORD}){1,2}|\\b(?:it|babies) )`;
const AUXILIARY = "(?:(?:will|won'?t|may|might|can|do|does) )?(?:not )?";
const STOP = joinAlternatives(`
  stops?, quits?, no, not, never, (?:do|wo|must|should)n'?t, avoids?, hides?, instead of, without,
  (?:keep|stop)s? (?:\\w+ ){0,2}from
`);
const COPING_BEHAVIOR = joinAlternatives(`
  (?:flap|stim|rock|fidget|hum|spin|script|echo|cry)(?:[pmn]?ing)?, mak(?:e|ing) (?:\\w+ )?(?:noises|sounds),
  lining up ${POSSESSIVE}, repeating, walk(?:ing)? on ${POSSESSIVE} toes
`);
const MAKE = joinAlternatives(`
  (?:mak|giv|us|practi[cs])(?:es?|ing), (?:keep|hold|maintain|show)(?:s|ing)?
`);

/** "I will make eye contact", but not "The doctor will look in my eyes". */
const FORCED_EYE_CONTACT = joinAlternatives(`
  ${MAKE} (?:\\w+ ){0,2}eye[ -]contact(?! (?:can|may|is|feels) (?:be |feel )?(?:hard|uncomfortable)),
  look(?:s|ing)? (?:at )?(?:\\S+ ){1,3}in the eyes?,
  (?<=\\b(?:I|to|I will|must|should|I can) |^)look (?:at|in|into) (?:their|his|her|(?:\\w+ )?\\w+'s) (?:eyes|face(?= when| while)),
  eye[ -]contact (?:shows|is (?:polite|important|expected)), (?:good|more) eye[ -]contact
`);
/** "I use quiet hands", but not "My hands are still wet". */
const FORCED_STILLNESS = joinAlternatives(`
  quiet hands, whole[ -]body listening, (?:keeps?|keeping|holds?) ${POSSESSIVE} (?:hands (?:still|quiet)|body quiet),
  sits? on ${POSSESSIVE} hands,
  hands (?:will |must |should )?(?:stay|be|are) (?:quiet|still(?=\\W*$| (?:at|in|on|and|during|when|while) ))
`);
/** "I will stop flapping", but not "The bird stops flapping". */
const STOPPED_COPING = `(?<!${OTHER_SUBJECT}${AUXILIARY})${STOP} (?:to |more |${POSSESSIVE} |hand[ -])?${COPING_BEHAVIOR}`;
/** "I will act normal." */
const MASKING = joinAlternatives(`
  (?:acts?|acting|looks?|behaves?) normal(?:ly)?,
  (?:act|be|behave|play)s? like (?:everyone else|(?:the )?other (?:kids|children)),
  (?:hides?|holds? (?:in|back)) ${POSSESSIVE} (?:feelings|tears|stims), smiles? even (?:if|when)
`);

export const BEHAVIOR_SUPPRESSION = createPhrasePattern(
  `(?<!${PERMISSION} (?:\\w{1,12} )?)(?:${FORCED_EYE_CONTACT}|${FORCED_STILLNESS}|${STOPPED_COPING}|${MASKING})`,
);
