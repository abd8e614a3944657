import { BEHAVIOR_SUPPRESSION } from './behavior-suppression.ts';
import { EVALUATIVE_TERM } from './evaluative-terms.ts';
import { DEGREE_ADVERBS, FEELING } from './feeling-words.ts';
import { IDIOM, LITERAL_WORDINGS } from './idioms.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

export type Replacement = [pattern: RegExp, replacement: string];

export interface WarningRule {
  ruleId:
    | 'second-person'
    | 'obligation-modal'
    | 'evaluative-term'
    | 'absolute-term'
    | 'predicted-emotion'
    | 'idiom'
    | 'behavior-suppression';
  pattern: RegExp;
  describeMatch: (phrase: string) => string;
  /** The first that matches gives the rewrite. Each keeps the sentence grammatical and its meaning intact. */
  replacements: Replacement[];
}

function createReplacements(rows: [phrases: string, replacement: string][]): Replacement[] {
  return rows.map(([phrases, replacement]) => [createPhrasePattern(phrases), replacement]);
}

const NEGATION = "(?:\\b(?:not|cannot|cant|dont|doesnt|isnt|wont)|n't)";
const WILL = "(?:will|(?<=\\w)'ll|going to|gonna)";
const WILL_NOT = "(?:will not|won'?t|will never|(?<=\\w)'ll (?:not|never)|(?:not|isn'?t|aren'?t) going to)";

const MAIN_CLAUSE_PRONOUN =
  '(?<!\\b(?:when|if|until|unless|while|do|does|why|what|where|like|time|sometimes) )\\b(?:I|we|you|he|she)';
/** "Sam", but not "It", "Dogs" or "Waiting". */
const OPENING_NAME = '^(?!it |this |that |there |\\w+(?:s|ing) )\\S+';
/** Follows the subject of a main clause. "When I have to wait" and "Should I wait?" have no safe rewrite. */
const AFTER_SUBJECT = `(?<=(?:${MAIN_CLAUSE_PRONOUN}|${OPENING_NAME}) )`;
const MODAL = '(?:must|should|ought to|ha(?:ve|s) (?:got )?to|(?:am|is|are) supposed to)';
/** What a person can try to be: "very quiet". */
const CHOSEN_STATE = `${DEGREE_ADVERBS}(?:quiet|gentle|kind|careful|patient|polite|still|nice)`;
/** Precedes an action. "Must be tired" and "should have asked" are a guess and a regret. */
const BEFORE_ACTION = `(?= (?!(?:not|never|always|have|feel|know|seem|like|also|\\w+ly|be(?! ${CHOSEN_STATE}))\\b)[a-z])`;

/** Reassurance and safety rules must not be weakened: "Mom usually comes back" would frighten a child. */
const BEFORE_ROUTINE = `(?= \\w)(?!.{0,60}\\b${joinAlternatives(`
  ever, lov, care, back, return, pick, there, here, with me, leave, forget, alone, safe, ok, allowed, fault, belong,
  hurt, hit, bite, touch, tell, belt, buckle, helmet, hand, road, street, both ways, stranger, secret, private, medic
`)})`;

/** Follows "will": "be happy", "love", "have fun". */
const PREDICTED_FEELING = joinAlternatives(`
  (?:be|feel|get) ${DEGREE_ADVERBS}(?:\\w+ and )?${FEELING},
  feel ${DEGREE_ADVERBS}(?:better|good|great|fine|brave|safe|bad), (?:love|like|enjoy|hate)(?! me\\b),
  have (?:\\w+ ){0,3}fun, have an? (?:\\w+ )?(?:good|great|wonderful|lovely|nice) (?:time|day),
  be ${DEGREE_ADVERBS}(?:(?:lots|a lot) of )?(?:fun|exciting|scary|painful|painless|boring),
  make (?:me|you|us|him|her) (?:feel )?${DEGREE_ADVERBS}${FEELING}
`);

/** "You" and "your", except in set phrases such as "thank you". */
const SECOND_PERSON = createPhrasePattern(`
  (?<!\\b(?:thank|bless|(?:says?|tells? \\w+) I love|says? see)[ -])you(?!'re welcome)(?:'?(?:ll|re|ve|d))?, yours?,
  yourself, yourselves, ur, u(?= (?:can|will|are|r|have|need|get)\\b)
`);
/** "I must wait" and "I have to wait", but not "I may have to wait". */
const OBLIGATION_MODAL = createPhrasePattern(`
  (?:must|should)(?:n'?t)?, ought (?:not )?to, (?:supposed|required) to, (?:had|\\w+'d) better, gotta,
  \\w+'(?:ve|s) got to,
  (?<!(?:${NEGATION}|\\b(?:may|might|never|nobody|no one))(?: always| ever| even)? )ha(?:ve|s) (?:got )?to(?!-)
`);
/** "The bus always comes", but not "not always" or "I have never flown". */
const ABSOLUTE_TERM = createPhrasePattern(`
  (?<!(?:${NEGATION}|\\balmost|\\bnearly) )always, (?<!(?:\\b(?:almost|have|has|had)|'ve) )never(?! mind|-),
  (?<!(?:${NEGATION}|\\bnobody|\\bno one|\\bnothing) (?:\\S{1,20} ){0,5})(?:forever|all the time|at all times|every single \\w+|every time(?=\\W*$))
`);
/** "I will love it" and "It will not hurt", but not "I will not hurt my brother". */
const PREDICTED_EMOTION = createPhrasePattern(`
  (?:${WILL_NOT}|${WILL}) (?:(?:really|all|both|definitely|soon|just|always|also) )?${PREDICTED_FEELING},
  ${WILL_NOT} (?:mind|feel (?:a thing|anything|any pain)),
  (?<!\\b(?:I|we) )(?:${WILL_NOT}|${WILL}) (?:hurt|scare|bother), (?:does not|doesn'?t) hurt (?:at all|a bit)
`);

export const WARNING_RULES: WarningRule[] = [
  {
    ruleId: 'second-person',
    pattern: SECOND_PERSON,
    describeMatch: (phrase) => `“${phrase}” can sound like an order. Stories work best with “I” and “my”.`,
    replacements: [],
  },
  {
    ruleId: 'obligation-modal',
    pattern: OBLIGATION_MODAL,
    describeMatch: (phrase) => `“${phrase}” can feel like pressure.`,
    replacements: createReplacements([
      [`${AFTER_SUBJECT}${MODAL}(?: always)?(?= try\\b)`, 'will'],
      [`${AFTER_SUBJECT}(?:must|should)(?:n'?t| not| never)(?: ever)?${BEFORE_ACTION}`, 'will try not to'],
      [`${AFTER_SUBJECT}(?:always )?${MODAL}(?: always)?${BEFORE_ACTION}`, 'will try to'],
    ]),
  },
  {
    ruleId: 'evaluative-term',
    pattern: EVALUATIVE_TERM,
    describeMatch: (phrase) => `“${phrase}” can feel like a judgment. Try saying what happens instead.`,
    replacements: [],
  },
  {
    ruleId: 'absolute-term',
    pattern: ABSOLUTE_TERM,
    describeMatch: (phrase) => `“${phrase}” may be taken as a promise, and things can change.`,
    replacements: createReplacements([
      [`(?<=\\w )(?<!\\b(?:must|should|to|can|and|please) )always(?! ha(?:ve|s) to)${BEFORE_ROUTINE}`, 'usually'],
      [`(?<=\\w )(?<!(?:\\b(?:I|we|you|must|should|to|can|will|would|and)|'ll) )never${BEFORE_ROUTINE}`, 'rarely'],
    ]),
  },
  {
    ruleId: 'predicted-emotion',
    pattern: PREDICTED_EMOTION,
    describeMatch: () => 'Nobody can be sure how it will feel. “May” leaves room for any feeling.',
    replacements: createReplacements([
      [`(?:will|(?:am|is|are) going to)(?= ${PREDICTED_FEELING}\\b| hurt\\b)`, 'may'],
      [`(?<=\\w)(?:'ll|'(?:m|s|re) going to)(?= ${PREDICTED_FEELING}\\b)`, ' may'],
      [`(?:will not|won'?t)(?= ${PREDICTED_FEELING}\\b| hurt\\b)`, 'might not'],
    ]),
  },
  {
    ruleId: 'idiom',
    pattern: IDIOM,
    describeMatch: (phrase) => `“${phrase}” may be taken literally.`,
    replacements: createReplacements(LITERAL_WORDINGS),
  },
  {
    ruleId: 'behavior-suppression',
    pattern: BEHAVIOR_SUPPRESSION,
    describeMatch: () => 'Moving, looking away or crying can be how a child copes. Try saying what helps instead.',
    replacements: [],
  },
];
