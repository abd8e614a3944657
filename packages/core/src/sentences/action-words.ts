import { DEGREE_ADVERBS } from './feeling-words.ts';
import { joinAlternatives } from './words.ts';

// Regular expression sources for what follows "I will" or "I can" in a normalized sentence.

export const EFFORT = joinAlternatives(`
  try, keep trying, work on, practi[cs]e, remember, do (?:my|our|his|her|their|your) best, (?:make|be) sure, aim to
`);
/** Ways to deal with a situation. Said of anyone, they suggest a response. */
export const COPING_ACTION = joinAlternatives(`
  ask, tell, say, use, keep, stay(?! at| overnight| home| in an? | for), raise, breathe, squeeze, hug, cover, count,
  choose to, listen, follow, share, whisper, apologi[sz]e, ignore, calm, let, (?:walk|move|step) (?:away|back),
  stop and, hold, take (?:\\S+ ){0,4}(?:breaths?|breaks?|turns),
  (?:go to|find) (?:an?|the|my) (?:quiet|calm|safe|adult|grown|teacher)\\S*,
  be ${DEGREE_ADVERBS}(?:kind|gentle|careful|quiet|patient|polite|respectful|nice|honest|still|brave|a good)
`);
/** After "I will", these tell what is going to happen. */
export const EVENT = joinAlternatives(`
  be, get, go, have, see, hear, smell, taste, feel, meet, ride, fly, visit, start, begin, arrive, come, grow, learn,
  sleep, live, move, travel, drive, receive, spend, turn, need, know, like, love, enjoy, miss, want, notice, understand,
  wake, eat, drink, play, sit, lie, stand, leave, watch, become, find out, lose, win, take, stay, wear, buy, sing,
  dance, swim, board, walk, fall, make, do, read, paint, pick, join, attend, celebrate, climb, change, work, soon
`);
/** Expected behaviour. It takes precedence over `EVENT`. */
export const CONDUCT = joinAlternatives(`
  wait, walk(?! to| into| through), wash, put, look, check, give, brush, flush, wipe, clean, tidy, line up, answer,
  call, text, knock, close, shut, lock, speak, talk, help, pick up, hand, hang, return, stop(?! at| for),
  turn (?:off|down|the|it|my), touch, finish, thank, greet, wave, buckle, fasten, show, point, pack, rinse, spit, scrub,
  dry, chew, slow, avoid, treat, respect, think, pay attention, choose, bring, carry, shower, change my,
  throw (?:away|my|the|it), press, lower, offer, congratulate,
  (?:open|rest|take|do|make|push|pull|tilt|move) (?:in |up |down |off )?(?:my|wide|what), get (?:dressed|ready|help),
  only, (?:sit|stand) (?:down|up|behind|back|in (?:line|my)|on my), come (?:when|inside|to the table),
  (?:go|come) back to my, wear (?:my|an?) (?:headphones|helmet|seat ?belt|mask|life),
  leave (?:\\S+ ){1,3}(?:alone|on|in|at)
`);
export const MANNER = joinAlternatives(`
  quietly, calmly, gently, nicely, politely, carefully, patiently, kindly, slowly, safely, softly, fairly,
  (?<=sit |lie |stand )still, instead, right away, straight, on time, (?:one|a) (?:small |little )?(?:bite|taste),
  (?:just|only) one
`);
export const MISCONDUCT = joinAlternatives(`
  hit, kick, bite, push, grab, throw, yell, scream, shout, run, touch, spit, interrupt, share, open, send, post, talk,
  hurt, pinch, pull, climb, jump, splash, tease, cheat, argue, leave, wander, pick, scratch, take
`);
