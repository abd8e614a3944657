import { maskReaderName, READER_NAME_PLACEHOLDER } from '../story/reader-name.ts';
import { DEGREE_ADVERBS, FEELING } from './feeling-words.ts';
import { expandContractions } from './normalize-sentence.ts';
import { maskQuotations } from './quotations.ts';
import { createPhrasePattern } from './words.ts';

const SELF_INTRODUCTION = /\b(?:my name is|i am|calls? me|me,) \[name\]/g;
const FIRST_PERSON = createPhrasePattern('i, me, my, mine, myself, us, our');
const THIRD_PERSON = createPhrasePattern('he, she, him, his, her, himself, herself');

/** An adult describing the child, even where the sentence also has "I" or "my". */
const ABOUT_THE_CHILD = createPhrasePattern(`
  (?:my|our) (?:son|daughter|child|kid|kiddo|student|client|grandson|granddaughter), the child,
  s?he (?:\\w+ )?(?:hates|panics|melts down|struggles|refuses|bolts|(?:is|gets) ${DEGREE_ADVERBS}(?!proud|happy|glad|pleased)${FEELING}),
  (?:his|her) (?:teeth|mouth|ears|headphones|teddy|blanket|blankie|tablet|ipad|toys?|favou?rite)
`);

/** The work, equipment or manner of the adult whom the child meets. */
const ABOUT_SOMEONE_ELSE = createPhrasePattern(`
  s?he (?:will |may |might )?(?:checks?|examines?|explains?|measures?|cuts?|trims?|sprays?|teach(?:es)?|drives?|works?),
  s?he is ${DEGREE_ADVERBS}(?:kind|nice|friendly|gentle|the|an? (?:\\w+ )?(?:dentist|doctor|nurse|teacher)),
  \\w+(?:,| and) (?:his|her) (?:parents|family|assistant|helper),
  (?:wears?|puts? on|his|her) (?:an? )?(?:gloves|mask|tools|stethoscope|clippers|scissors|whistle|office|car|lap)
`);

/** Whether a sentence speaks of the reader by name or as "he" or "she", where a social story says "I". */
export function isThirdPersonAboutReader(text: string, readerName: string): boolean {
  const sentence = expandContractions(maskQuotations(maskReaderName(text, readerName)));
  if (sentence.replace(SELF_INTRODUCTION, '').includes(READER_NAME_PLACEHOLDER) || ABOUT_THE_CHILD.test(sentence)) {
    return true;
  }
  return THIRD_PERSON.test(sentence) && !FIRST_PERSON.test(sentence) && !ABOUT_SOMEONE_ELSE.test(sentence);
}
