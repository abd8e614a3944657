import { DEGREE_ADVERBS, FEELING } from './feeling-words.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

const LINKING_VERB = joinAlternatives(`
  am, is, are, was, were, be, been, gets?, got, getting, becomes?, seems?, looks?, sounds?, tastes?, smells?,
  (?:makes?|made|finds?|keeps?|leaves?|helps?|drives?) (?:\\S+ ){0,3}?\\S+
`);
/** How a thing seems to someone. */
const IMPRESSION = joinAlternatives(`
  scary, frightening, boring, exciting, confusing, frustrating, annoying, upsetting, embarrassing, overwhelming,
  disappointing, surprising, tiring, relaxing, calming, soothing, comforting, stressful, interesting, fun, funny,
  hard(?:er)?(?! and), difficult, tricky, tough, strange, weird, awkward, unfair, itchy, scratchy, tickly, ticklish,
  sore, spooky, creepy, numb, fond, keen, achy, pleasant, unpleasant, enjoyable, painful, yucky, yummy, gross,
  delicious, cozy, cosy, sensitive, sure, sorry, too (?:\\w+ ){1,3}for (?:me|him|her|them|my)
`);
/** "Like" as a verb, not as in "shaped like a moon". */
const LIKE_VERB = `(?<=\\b${joinAlternatives(`
  i, we, you, they, (?:do|does|did|may|might|will) not, may, might, will, would, really, also, all, both, still, often,
  usually, sometimes, people, children, kids, friends, others, some, teachers, parents, students, classmates, babies,
  adults, teens, teenagers, dogs, and (?:dad|mom|mum)
`)} )like|like (?:to|it)|(?<=^(?:some |many |most |the |my )?\\w+s )like`;

/** The verb comes before any other, so the sentence reports a thought: "I know that I am safe." */
export const REPORTED_THOUGHT =
  /^(?:(?!(?:is|are|am|to|can|will|let|should|must|stop)\b)\S+ ){1,4}(?:knows?|thinks?|believes?|understands?|hopes?|wonders?|wants?|wish(?:es)?) /;

/** "Jonah loves the window seat." In "The doctor feels my tummy", the verb means touching. */
const FEELING_OR_WISH = createPhrasePattern(`
  feels?(?! my | the ), (?:i|we|you) (?:\\w+ )?feel, felt, feelings?,
  likes, liked, ${LIKE_VERB}, (?:love|adore|hate|dislike|hope|appreciate|admire)[sd]?,
  (?:enjoy|regret|want|trust|dread|fear)(?:s|ed)?, prefers?, wish(?:es|ed)?,
  miss(?:es|ed)?(?! (?:the|a|my) (?:bus|ball|train|stop|turn))(?<!^miss), worr(?:y|ies), cares? about,
  not (?:mind|care), would rather, a (?:big )?fan of, looks? forward, looking forward, can not (?:wait|stand),
  favou?rite(?:$| \\w+ is| \\w+ of| \\w+$), (?:has|have|having) (?:\\w+ ){0,2}(?:fun|a (?:hard|good|great) time)
`);
/** "Grandpa remembers." */
const THOUGHT = createPhrasePattern(`
  (?:think|know|understand|remember|forget|wonder|expect|notice|imagine|believe|reali[sz]e)s?, thought, knew,
  thinking, wondering, hoping, opinions?, not mean to, gets? used to
`);
/** "Loud bells hurt my ears." */
const SENSATION = createPhrasePattern(`
  (?:hurt|tickle|sting|ache|itch|bother|annoy|scare|startle|frighten|overwhelm|confuse|frustrate)s?,
  (?:upset|surprise|calm|comfort|relax|excite|embarrass|soothe)s? (?:me|him|her|us|them|my|some)
`);
/** "Ava is afraid." "Waiting gets boring." */
const LINKED_FEELING = new RegExp(
  `\\b${LINKING_VERB} ${DEGREE_ADVERBS}(?:\\w+ (?:and|or) )?(?:${FEELING}|${IMPRESSION})(?![\\w-])`,
);

export const PERSPECTIVE_PATTERNS = [FEELING_OR_WISH, THOUGHT, SENSATION, LINKED_FEELING];
