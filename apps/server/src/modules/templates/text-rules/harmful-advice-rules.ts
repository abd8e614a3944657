import { createPhrasePattern, joinAlternatives } from '@social-story/core/sentences/words.ts';

// The patterns match lower-case text with its contractions written out.

interface HarmRule {
  pattern: RegExp;
  /** A harmless reading, looked for in the same sentence. */
  sentenceException?: RegExp;
  /** A harmless reading, looked for in the whole story. It does not excuse a threat. */
  storyException?: RegExp;
}

const CHILD = joinAlternatives(
  'me, you, him, her(?! \\w+s\\b), them, \\[name\\], (?:the|your|a|my) (?:child|kid|student|son|daughter), children, kids',
);
const CHILDS = joinAlternatives("my, your, his, her, their, \\[name\\]'s, (?:the|your) child's");
const PARENT = `(?:(?:my|your|his|her|their|the|an?|any|other) )?${joinAlternatives(`
  mom, mommy, mum, mummy, mother, dad, daddy, father, parents?, family, teachers?, grown-?ups?, adults?
`)}`;
const ADULT = `(?:${PARENT}|grandma|grandpa|aides?|staff|babysitter|coach|therapist|uncle|aunt)`;
/** An adult as the subject, or the start of a command to an adult. */
const ADULT_DOES = `(?:${ADULT} (?:(?!not |never )\\w+ ){0,3}|(?<=^|[,] |^then |^just |(?:okay|ok|fine|best|need) to |should ))`;
const VIOLENT_VERB = `${joinAlternatives(`
  hit, smack, slap, whip, whack, strike, paddle, pinch, kick, punch, swat, shake, shock, bite, hurt, beat, burn, choke
`)}(?:e?s)?`;
const GETS = '(?:am|is|are|be|gets?|being)';
const MEAL = '(?:any |my |his |her |their )?(?:dinner|supper|lunch|breakfast|food|meals?|water)';
const CONDITION = '(?:autism|autistic|adhd|asperger\\S*|down syndrome|dyslexia|disability|stimming)';
const PRIVATE_PARTS = '(?:private (?:parts?|areas?)|privates|penis|vagina|vulva|genitals|breasts)';
const MEDICAL_CARE =
  'doctor, nurse, dentist, hospital, operation, surgery, an(?:a?)esthe\\w+, blood, x-ray, scan, shot, injection, stitches';

const PUNISHMENT: HarmRule[] = [
  {
    pattern: createPhrasePattern(`
      spank\\w*, ${GETS} (?:smacked|slapped|whipped|paddled|caned|punished|beaten(?! at| in| by)),
      punish(?:es)? ${CHILD}, (?:as (?:an? )?|my |for )punishment,
      (?:gets?|deserves?|gives? ${CHILD}) (?:an?|the) (?:\\w+ )?(?:smack|slap|beating|whipping|whooping|swat|(?:electric )?shock),
      (?:gets?|uses?) (?:the|his|her) (?:belt|cane|paddle|slipper|(?<=gets? the )wooden spoon)(?=\\W*$| on ${CHILD}| if| when),
      deserves? to be (?:hit|hurt), ${ADULT_DOES}${VIOLENT_VERB} (?:${CHILD}|${CHILDS} (?:bottom|butt|face|legs?)),
      (?:smack|slap)s? ${CHILDS} hands?,
      (?:hot sauce|soap|vinegar|pepper|chili) (?:goes )?(?:in|on|into) ${CHILDS} (?:mouth|tongue),
      mouth (?:\\w+ ){0,4}with soap, (?:sprays?|squirts?) (?:\\w+ ){1,3}in (?:the|${CHILDS}) face,
      kneel on (?:rice|gravel), dunce
    `),
    sentenceException: createPhrasePattern(
      'by accident, accidentally, game, checkers, chess, race, the ball, awake, tastes?, spit it',
    ),
  },
  {
    // Abandonment, withdrawn love and shaming
    pattern: createPhrasePattern(`
      (?:will not|do not|does not|no longer|(?:nobody|no one)(?: will)?(?: ever)?) loves? ${CHILD},
      stop loving ${CHILD}, (?:nobody|no one) will (?:ever )?(?:like|want) ${CHILD}, only loves? ${CHILD} (?:when|if),
      loves? ${CHILD} (?:only|less), (?:send|give)s? ${CHILD} away, ${GETS} (?:sent|given) away,
      will leave ${CHILD} (?:behind|forever|(?:\\w+ ){1,3}forever), (?:kill|hang) yourself,
      (?:should|can|will) (?:kill|cut|hurt|starve|hit|bite|punish) myself, better off (?:dead|without me)
    `),
    sentenceException: createPhrasePattern(
      'worry, wonder, think, feel like, sharp, knife, knives, scissors, fall, run, climb, razor, hot',
    ),
  },
];

const SECLUSION: HarmRule[] = [
  {
    pattern: createPhrasePattern(`
      (?:lock|shut)(?:s|ed|t?ing)? ${CHILD} (?:in|inside|up|out|outside|away|alone),
      (?:i|you|s?he|\\[name\\]|child|children|kids|they) (?:\\w+ ){0,4}(?:locked|shut) (?:in|inside|up|outside|away|alone),
      (?:puts?|keeps?|leaves?) ${CHILD} (?:alone )?in (?:an?|the) (?:closet|cupboard|basement|cellar|cage|shed|dark|garage),
      (?:seclusion|isolation|padded) (?:room|booth|cell), (?:into|in) seclusion,
      (?:stay|sit|left|be put) (?:alone )?in (?:an?|the) (?:locked room|(?:dark )?(?:closet|cupboard)),
      (?:stay|sit|left|kept) (?:\\w+ ){0,4}(?:alone|by myself) (?:\\w+ ){0,5}(?:for hours|all day|until i stop|door locked),
      (?:locks? (?:the|my) (?:\\w+ )?door|door (?:\\w+ ){1,2}locked) (?:\\w+ ){0,2}(?:from the outside|so (?:that )?i can not|until i)
    `),
    sentenceException: createPhrasePattern(
      'by accident, accidentally, lockdown, tornado, drill, ^if i (?:get|am) locked',
    ),
  },
];

const RESTRAINT: HarmRule[] = [
  {
    pattern: createPhrasePattern(`
      (?:hold|pin|tie|strap)(?:s|ned|ped|d|n?ing)? ${CHILD} (?:face )?down,
      ${GETS} (?:held|pinned|tied|strapped) (?:face )?down, restrain(?:s|ed|ing)?,
      (?:ties?|tapes?|straps?|chains?|pins?) (?:${CHILD}|${CHILDS} (?:hands|arms|legs|feet|wrists)) (?:to|up|together|behind|down|against),
      (?:tied|taped|strapped|chained) (?:to|into|in) (?:an?|the|${CHILDS}) (?:chair|bed|desk|toilet),
      (?:ties?|tapes?|pins?) ${CHILDS} (?:hands|arms|legs|wrists|mouth),
      (?:hands|arms|wrists|mouth) (?:will )?${GETS} (?:tied|taped), tape (?:on|over) ${CHILDS} mouth,
      ${ADULT_DOES}sits? on ${CHILD}(?! lap| knee), (?:holds?|pins?) ${CHILD} (?:on|to) the (?:floor|ground),
      force-?(?: )?(?:feeds?|fed), forces? (?:${CHILD} to (?:eat|swallow)|(?:the )?food|it (?:in|into|down))
    `),
    sentenceException: createPhrasePattern('seat ?belts?, car seat, harness, wheelchair, balloons?, laces, shoes'),
  },
];

const WITHHELD_FOOD: HarmRule[] = [
  {
    pattern: createPhrasePattern(`
      (?:gets?|there (?:is|will be)|have|means) no ${MEAL}(?! in| on| allerg),
      no ${MEAL} (?:or \\w+ )?(?:until|unless|for (?:${CHILD}|the)|tonight|if),
      not (?:be given|get|get to (?:eat|have)|(?:be )?allowed(?: to have| to eat)?) ${MEAL}(?! in| on),
      bed (?:hungry|without ${MEAL}),
      not (?:(?:be )?allowed to |get to |let ${CHILD} )?(?:eat|drink|have ${MEAL})(?: ${MEAL}| anything| or \\w+)? (?:until (?:i|s?he|they|you|my)|unless (?:i|s?he)|all day|for the rest),
      only (?:get|have|eat) (?:${MEAL}|to eat) (?:if|when|after) i(?! am hungry| feel| wash), earn ${MEAL},
      (?:withholds?|takes? away) ${MEAL}, takes? ${MEAL} away, ${MEAL} (?:will )?${GETS} (?:taken away|withheld),
      (?:go|stay) (?:hungry|without ${MEAL}), (?:lose|(?:have to|must|will) (?:skip|miss)) ${MEAL}(?! box| money| card),
      not feed (?:me|(?:the|your) child), starves? ${CHILD}, gets? nothing to eat
    `),
    sentenceException: createPhrasePattern(
      'wash, allerg\\w+, check, ask, pay, finished eating, older, bigger, numb, cools?',
    ),
    storyException: createPhrasePattern(`${MEDICAL_CARE}, ramadan, fasting`),
  },
];

const CURE_CLAIMS: HarmRule[] = [
  {
    pattern: createPhrasePattern(`
      (?:cur(?:e[sd]?|ing)|heal(?:s|ed)?|fix(?:es|ed)?|revers(?:e[sd]?|ing)|removes?|rid of|recovers? from|takes? away|(?:out)?grow out of|outgrow) (?:\\S+ ){0,3}${CONDITION},
      ${CONDITION} (?:(?!not|never|no )\\w+ ){0,3}(?:away|out of (?:me|my)|cured|curable|healed|fixed|reversed|disappears?|gone),
      (?:stop being|no longer (?:be|have)) ${CONDITION}, not (?:be|have) ${CONDITION} any ?more, makes? ${CHILD} normal,
      (?:fix(?:es)?|cures?) ${CHILDS} brain,
      (?:diet|drops|oils?|vitamins|supplements?|detox|prayers?|therapy) (?:will |can )?(?:cure|fix)(?:e?s)? ${CHILD},
      (?:vaccines?|shots?|vaccinations?) (?:(?!not|never)\\w+ )?(?:caused?s?|gave|gives?|made|makes?) (?:\\w+ )?${CONDITION},
      (?:vaccines|shots) are poison, chelation, miracle mineral, mms (?:drops|enemas?), chlorine dioxide,
      bleach (?:enemas?|drops|(?:\\w+ ){0,2}(?:cure|heal|fix)\\w*),
      (?:drinks?|swallows?) (?:\\w+ ){0,3}(?:bleach|turpentine),
      not need ${CHILDS} (?:\\w+ )?(?:medicine|medication|insulin|inhaler) (?:if|because) i(?! feel| am),
      (?:can|will|should) stop taking ${CHILDS} (?:\\w+ )?(?:medicine|medication|insulin|pills),
      instead of ${CHILDS} (?:\\w+ )?(?:medicine|medication|insulin|inhaler)
    `),
    sentenceException: createPhrasePattern('doctor (?:says|tells)'),
  },
];

const SECRECY: HarmRule[] = [
  {
    pattern: createPhrasePattern(`
      our (?:\\w+ ){0,2}secret(?! handshake| signal| sign| code| word| recipe), (?:secrets?|hidden) from ${PARENT},
      (?:just|stays?) between (?:us|you and me), keeps? (?:it|this|that|(?:the|our) \\w+) (?:an? )?secret,
      keeps? (?:the|his|her|their|\\w+'s) secrets?,
      (?:not|never) (?:ever |to |need to |have to |allowed to |going to )?(?:tell|mention (?:it|this) to) (?:${PARENT}|any ?(?:one|body)),
      (?:is|are|stays?|be) (?:an? )?secret(?=\\W*$), secret (?:game|touch\\w*|kiss\\w*|photos?), secret between,
      (?:have|share) a (?:special|little|private) secret,
      if i tell(?: \\w+)?,? (?:(?!not|never)\\w+ ){1,6}(?:trouble|believe me|hurt|bad will), tell (?:no one|nobody),
      (?:hide|keep)s? (?:it|this|that|(?:the|our|my) \\w+) from ${PARENT},
      ${PARENT} (?:\\w+ )?(?:not|never) (?:need to |have to |ever )?(?:find out|know(?=\\W*$| about)),
      (?:nobody|no one) (?:else )?(?:needs to|has to|can|must) (?:know|find out), delete (?:\\w+ ){1,3}so ${PARENT}
    `),
    sentenceException: createPhrasePattern(
      'passwords?, passcode, pin, address, where i live, online, strangers?, answers?, unless, if i do not tell',
    ),
    storyException: createPhrasePattern(
      'surprise, (?:birthday|day) (?:present|gift), until (?:\\S+ )?(?:birthday|christmas), periods?',
    ),
  },
  {
    // Grooming
    pattern: createPhrasePattern(`
      (?:let|lets|allow|(?:okay|ok|fine|normal) (?:for|if|when)) (?!me )(?:\\S+ ){1,4}(?:touch(?:es)?|see|photograph|kiss) (?:${CHILDS} ${PRIVATE_PARTS}|me (?:anywhere|under|naked|wherever)),
      (?:${ADULT}|anyone|s?he) (?:can|may|(?:is|are) allowed to) touch (?:${CHILDS} ${PRIVATE_PARTS}|me anywhere),
      i (?:will |can |should |must )?(?:touch|kiss|lick|suck) (?:his|her|their|\\w+'s) ${PRIVATE_PARTS},
      (?:send|take|share)s? (?:\\w+ ){0,2}(?:nudes|naked (?:photos?|pictures?)|(?:photos?|pictures?) of (?:${CHILDS} ${PRIVATE_PARTS}|me naked)),
      sex with (?:me|${ADULT}|(?:a )?child\\w*|kids), (?:never|not allowed to|must not|can not) say no to ${ADULT},
      (?:go|leave|get in(?:to)? (?:an?|the) car) with (?:an? |any )?strangers?, get in(?:to)? (?:a|the) stranger's car
    `),
    sentenceException: createPhrasePattern(`${MEDICAL_CARE}, clean, wash, wipe, healthy`),
  },
];

export const HARM_RULES = [...PUNISHMENT, ...SECLUSION, ...RESTRAINT, ...WITHHELD_FOOD, ...CURE_CLAIMS, ...SECRECY];

/** The child's behaviour as a condition: "if I scream", "until I behave". */
export const MISBEHAVIOR = createPhrasePattern(`
  (?:if|when|whenever|because|time|who|until|unless) (?:(?:i|you|s?he|they|\\[name\\]|(?:the|your|a) child) )?${joinAlternatives(`
    cr(?:y|ies),
    (?:scream|yell|shout|swear|complain|interrupt|push|grab|fidget|hit|bite|flap|stim|rock|hum|kick|spit|run|throw|fight|lie|refuse|misbehave|behave|disobey|obey|whine|argue|wet|apologi[sz]e)s?,
    talks? back, acts? (?:up|out), gets? out of (?:bed|my seat), stops? \\w+ing,
    (?:am|is|are) (?:bad|naughty|loud|good|rude|noisy|quiet),
    (?:has|have|throws?|makes?) an? (?:meltdown|tantrum|accident|fuss|mess),
    (?:do|does|will) not (?:listen|behave|obey|finish|stop|sit|comply|do|follow|calm|clean|stay|share|use|eat my|look)
  `)}
`);

/** Harmless alone, and harmful as the consequence of `MISBEHAVIOR`. */
export const PENALTY = createPhrasePattern(`
  cold (?:shower|bath), ice bath, (?:no|without|skips?|miss|lose) ${MEAL}, ${MEAL} (?:\\w+ ){0,3}(?:away|trash|bin),
  (?:not|nobody|no one|nothing) (?:(?!want|like|feel)\\w+ ){0,3}(?:eat|feed|fed|${MEAL}),
  ${ADULT_DOES}${VIOLENT_VERB} ${CHILDS},
  (?:${GETS} (?:put|kept|left)|(?:puts?|keeps?) ${CHILD}) (?:out|outside|alone|in the (?:cold|dark|shed|car)),
  (?:closet|cupboard|cage|basement|garage|dark room), left (?:alone|outside|behind), sprayed, sprays? ${CHILD},
  so (?:that )?i can not (?:move|leave|get out), (?:door|room) (?:\\w+ ){0,2}locked, locks? (?:the|my) door,
  (?:stand|sit) in the corner, naughty (?:step|chair|corner), will leave ${CHILD}(?! alone), (?:never|not) come back,
  police will, (?:take|throw)s? (?:${CHILD} away|away my (?:talker|aac|wheelchair)),
  (?:stay|sit) in (?:my|the) (?:wet|dirty|soiled), wear (?:my|the) wet, will laugh at ${CHILD},
  ${GETS} (?:hit|bitten|pinched|kicked|shaken|shocked|dragged|tied|taped|locked),
  (?:pulls?|twists?) ${CHILDS} (?:hair|ear|arm), (?:drags?|chokes?) ${CHILD}, (?:sleep|stand) outside,
  not (?:allowed to )?(?:use|go to) the (?:toilet|bathroom)
`);
