import { DEGREE_ADVERBS, FEELING } from './feeling-words.ts';
import { IDIOMS } from './idioms.ts';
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

const POSSESSIVE = '(?:my|your|his|her|our|their)';
const NEGATION = "(?:\\b(?:not|cannot|cant|dont|doesnt|isnt|wont)|n't)";
const WILL = "(?:will|(?<=\\w)'ll|going to|gonna)";
const WILL_NOT = "(?:will not|won'?t|will never|(?<=\\w)'ll not|(?:not|isn'?t|aren'?t) going to)";

/** Follows the subject of a main clause. "When I have to wait" and "Should I wait?" have no safe rewrite. */
const AFTER_SUBJECT = `(?<=(?:(?<!\\b(?:when|if|until|unless|while|do|does|why|what|where|like|time|sometimes) )\\b(?:I|we|you|he|she)|^(?!it |this |that |there |\\w+(?:s|ing) )\\S+) )`;
const MODAL = '(?:must|should|ought to|ha(?:ve|s) (?:got )?to|(?:am|is|are) supposed to)';
/** Precedes an action. "Must be tired" and "should have asked" are a guess and a regret. */
const BEFORE_ACTION = `(?= (?!(?:not|never|always|have|feel|know|seem|like|also|\\w+ly|be(?! ${DEGREE_ADVERBS}(?:quiet|gentle|kind|careful|patient|polite|still|nice)))\\b)[a-z])`;

/** Reassurance and safety rules must not be weakened: "Mom usually comes back" would frighten a child. */
const BEFORE_ROUTINE = `(?= \\w)(?!.{0,60}\\b${joinAlternatives(`
  ever, lov, care, back, return, pick, there, here, with me, leave, forget, alone, safe, ok, allowed, fault, belong,
  hurt, hit, bite, touch, tell, belt, buckle, helmet, hand, road, street, both ways, stranger, secret, private, medic
`)})`;

const PREDICTED_FEELING = joinAlternatives(`
  (?:be|feel|get) ${DEGREE_ADVERBS}(?:\\w+ and )?${FEELING},
  feel ${DEGREE_ADVERBS}(?:better|good|great|fine|brave|safe|bad), (?:love|like|enjoy|hate)(?! me\\b),
  have (?:\\w+ ){0,3}fun, have an? (?:\\w+ )?(?:good|great|wonderful|lovely|nice) (?:time|day),
  be ${DEGREE_ADVERBS}(?:(?:lots|a lot) of )?(?:fun|exciting|scary|painful|painless|boring),
  make (?:me|you|us|him|her) (?:feel )?${DEGREE_ADVERBS}${FEELING}
`);
const JUDGED_PERSON = '(?:little )?(?:boy|girl|kid|child|children|student|listener|behaviou?r)s?';

export const WARNING_RULES: WarningRule[] = [
  {
    ruleId: 'second-person',
    pattern: createPhrasePattern(`
      (?<!\\b(?:thank|bless|(?:says?|tells? \\w+) I love|says? see)[ -])you(?!'re welcome)(?:'?(?:ll|re|ve|d))?, yours?,
      yourself, yourselves, ur, u(?= (?:can|will|are|r|have|need|get)\\b)
    `),
    describeMatch: (phrase) => `“${phrase}” can sound like an order. Stories work best with “I” and “my”.`,
    replacements: [],
  },
  {
    ruleId: 'obligation-modal',
    pattern: createPhrasePattern(`
      (?:must|should)(?:n'?t)?, ought (?:not )?to, (?:supposed|required) to, (?:had|\\w+'d) better, gotta,
      \\w+'(?:ve|s) got to,
      (?<!(?:${NEGATION}|\\b(?:may|might|never|nobody|no one))(?: always| ever| even)? )ha(?:ve|s) (?:got )?to(?!-)
    `),
    describeMatch: (phrase) => `“${phrase}” can feel like pressure.`,
    replacements: createReplacements([
      [`${AFTER_SUBJECT}${MODAL}(?: always)?(?= try\\b)`, 'will'],
      [`${AFTER_SUBJECT}(?:must|should)(?:n'?t| not| never)(?: ever)?${BEFORE_ACTION}`, 'will try not to'],
      [`${AFTER_SUBJECT}(?:always )?${MODAL}(?: always)?${BEFORE_ACTION}`, 'will try to'],
    ]),
  },
  {
    ruleId: 'evaluative-term',
    pattern: createPhrasePattern(`
      (?:good|bad|nice|mean|perfect|difficult|best(?! behav)|worst|terrible|horrible) ${JUDGED_PERSON},
      big (?:boy|girl)s?(?! bed| underwear| pants),
      (?:bad|terrible|horrible|awful) (?:person|friend|brother|sister|son|daughter|manners|choices?),
      (?:bad|silly|mean|wrong|terrible) thing to (?:do|say), naughty, rude, lazy, selfish, stupid, dumb, babyish,
      bratty, brat, cry-?baby, spoiled(?! milk| food), disobedient, disrespectful, shameful, misbehav\\w+,
      (?:well|badly)[ -]behaved,
      (?<=\\b(?:I am|I'?m|I was|I will be|(?:we|you|kids|children|boys|girls)(?: are|'re)|s?he(?: is|'s)|being|(?:to|must|should|can) be|^(?!it |this |that |traffic |weather )\\S+ is(?= (?:good|bad) (?:when|if) s?he)) ${DEGREE_ADVERBS})(?:good|bad)(?! at (?!the |school|home)| for| with| to),
      (?<=(?:^|[,;] )(?!morning|evening|\\w*thing|lighting)\\w{2,12}ing (?:\\S{1,20} ){0,6}is ${DEGREE_ADVERBS})(?:bad|wrong|mean|not nice|silly|disgusting)(?! for),
      (?<=\\b(?:it|that)(?: is|'?s) ${DEGREE_ADVERBS})(?:bad|wrong|mean|not nice|silly)(?= to| when|\\W*$),
      (?:acts?|acting) like a baby, (?:only|for) babies
    `),
    describeMatch: (phrase) => `“${phrase}” can feel like a judgment. Try saying what happens instead.`,
    replacements: [],
  },
  {
    ruleId: 'absolute-term',
    pattern: createPhrasePattern(`
      (?<!(?:${NEGATION}|\\balmost|\\bnearly) )always, (?<!(?:\\b(?:almost|have|has|had)|'ve) )never(?! mind|-),
      (?<!(?:${NEGATION}|\\bnobody|\\bno one|\\bnothing) (?:\\S{1,20} ){0,5})(?:forever|all the time|at all times|every single \\w+|every time(?=\\W*$))
    `),
    describeMatch: (phrase) => `“${phrase}” may be taken as a promise, and things can change.`,
    replacements: createReplacements([
      [`(?<=\\w )(?<!\\b(?:must|should|to|can|and|please) )always(?! ha(?:ve|s) to)${BEFORE_ROUTINE}`, 'usually'],
      [`(?<=\\w )(?<!(?:\\b(?:I|we|you|must|should|to|can|will|would|and)|'ll) )never${BEFORE_ROUTINE}`, 'rarely'],
    ]),
  },
  {
    ruleId: 'predicted-emotion',
    pattern: createPhrasePattern(`
      (?:${WILL_NOT}|${WILL}) (?:(?:really|all|both|definitely|soon|just|always|also) )?${PREDICTED_FEELING},
      ${WILL_NOT} (?:mind|feel (?:a thing|anything|any pain)),
      (?<!\\b(?:I|we) )(?:${WILL_NOT}|${WILL}) (?:hurt|scare|bother), (?:does not|doesn'?t) hurt (?:at all|a bit)
    `),
    describeMatch: () => 'Nobody can be sure how it will feel. “May” leaves room for any feeling.',
    replacements: createReplacements([
      [`(?:will|(?:am|is|are) going to)(?= ${PREDICTED_FEELING}\\b| hurt\\b)`, 'may'],
      [`(?<=\\w)(?:'ll|'(?:m|s|re) going to)(?= ${PREDICTED_FEELING}\\b)`, ' may'],
      [`(?:will not|won'?t)(?= ${PREDICTED_FEELING}\\b| hurt\\b)`, 'might not'],
    ]),
  },
  {
    ruleId: 'idiom',
    pattern: createPhrasePattern(IDIOMS.map(([pattern]) => pattern).join('|')),
    describeMatch: (phrase) => `“${phrase}” may be taken literally.`,
    replacements: createReplacements(IDIOMS.flatMap(([pattern, wording]) => (wording ? [[pattern, wording]] : []))),
  },
  {
    ruleId: 'behavior-suppression',
    pattern: new RegExp(
      // "I do not have to make eye contact" is the opposite of a demand.
      `\\b(?<!(?:(?:${NEGATION}|nobody|no one) (?:have|has|needs?) to|okay not to|without|if I do not) (?:\\w{1,12} )?)${joinAlternatives(`
        (?:mak(?:es?|ing)|keep(?:s|ing)?|giv(?:es?|ing)|us(?:es?|ing)|holds?|maintains?|practi[cs]es?|shows?) (?:\\w+ ){0,2}eye[ -]contact(?! (?:can|may|is|feels) (?:be |feel )?(?:hard|uncomfortable)),
        look(?:s|ing)? (?:at )?(?:\\S+ ){1,3}in the eyes?,
        (?<=\\b(?:I|to|I will|must|should|I can) |^)look (?:at|in|into) (?:their|his|her|(?:\\w+ )?\\w+'s) eyes,
        eye[ -]contact (?:shows|is (?:polite|important|expected)), (?:good|more) eye[ -]contact, quiet hands,
        whole[ -]body listening, (?:keeps?|keeping|holds?) ${POSSESSIVE} (?:hands (?:still|quiet)|body quiet),
        sits? on ${POSSESSIVE} hands,
        hands (?:will |must |should )?(?:stay|be|are) (?:quiet|still(?! wet| dirty| sticky| cold| \\w+ing\\b(?<!during))),
        (?:stop|quit|not|won'?t|no) (?:to )?(?:mak(?:e|ing) (?:\\w+ )?(?:noises|sounds)|lining up ${POSSESSIVE}|repeating|(?:walk|walking) on ${POSSESSIVE} toes),
        (?:stops?|quits?|no|not|never|don'?t|won'?t|mustn'?t|shouldn'?t|avoids?|hides?|instead of|without) (?:to |more |${POSSESSIVE} |hand[ -])?(?:flap|stim|rock|fidget|hum|spin|script|echo|cry)(?:[pmn]?ing)?(?<!(?:stops|(?:baby|babies|chair|ride|boat) (?:\\S{1,9} ){0,2}\\S{1,9}) (?:spin|rock|hum|cry)\\w{0,4}),
        (?:acts?|acting|looks?|behaves?) normal(?:ly)?,
        (?:act|be|behave|play)s? like (?:everyone else|(?:the )?other (?:kids|children)),
        (?:hides?|holds? (?:in|back)) ${POSSESSIVE} (?:feelings|tears|stims), smiles? even (?:if|when)
      `)}\\b`,
      'i',
    ),
    describeMatch: () => 'Moving, looking away or crying can be how a child copes. Try saying what helps instead.',
    replacements: [],
  },
];
