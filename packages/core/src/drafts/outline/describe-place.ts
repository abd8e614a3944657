import { DETERMINERS } from '../../sentences/function-words.ts';
import { capitalizeText } from '../../sentences/words.ts';
import { isKnownNoun } from './nouns.ts';
import { parseFragments, type Fragment } from './parse-fragments.ts';
import { completeSentence } from './sentence-frames.ts';

/** Takes "in": "the kitchen", but not "the kitchen table". */
const ENCLOSED_PLACE =
  /^(?:the|my|our|an?) (?:\w+ )?(?:\w*room|kitchen|cafeteria|hall|hallway|car|tub|bath|garden|yard)(?:$| (?:at|in|of) )|^(?:bed|class)$/;
/** Takes "on": "the school bus". */
const SURFACE_PLACE = /^(?:the|my|our|an?) (?:\w+ )?(?:bus|train|plane|airplane|boat|playground)$/;
/** "Park Road Dental" */
const PLACE_NAME = /^\p{Lu}\S+(?: \p{Lu}\S*)+$/u;
/** A word without a vowel, such as "cvs". */
const ACRONYM = /^[b-df-hj-np-tv-xz]{2,4}$/;

/** Whether `text` can follow "at" as it is: "the zoo", "school" and "Nana's house", but not "funeral home". */
function isCompleteNounPhrase(text: string): boolean {
  const [firstWord = ''] = text.split(' ');
  return DETERMINERS.has(firstWord) || isKnownNoun(text) || /^\p{Lu}|['’]s\b/u.test(text);
}

function frameFragment({ kind, text }: Fragment): string {
  if (kind === 'location') {
    return `I will be ${text}`;
  }
  if (ENCLOSED_PLACE.test(text) && kind === 'noun') {
    return `I will be in ${text}`;
  }
  if (kind === 'noun' && isCompleteNounPhrase(text)) {
    return `I will be ${SURFACE_PLACE.test(text) ? 'on' : 'at'} ${text}`;
  }
  if (PLACE_NAME.test(text)) {
    // "Go to" fits a business and a city alike; "be at" does not.
    return `I will go to ${text}`;
  }
  if (kind === 'statement') {
    return text;
  }
  return `This is where I will be: ${ACRONYM.test(text) ? text.toUpperCase() : capitalizeText(text)}`;
}

export function describePlace(place: string): string[] {
  return parseFragments(place).map(frameFragment).map(completeSentence);
}
