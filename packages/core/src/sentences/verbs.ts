import { createWordSet } from './words.ts';

/** Base forms that are rarely the subject of a sentence. */
const PLAIN_VERBS = createWordSet(`
  accept add adjust agree aim allow apologise apologize apply arrive ask attach avoid bake bathe be become begin
  behave believe bend blow borrow bother bounce breathe bring brush buckle build buy carry catch cheer chew choose
  chop clap climb close collect come complete congratulate continue count cover crawl cross cry decide decline delete
  dig dip discard dispose do draw dump eat encourage enjoy enter examine exhale explain fasten feed feel fetch fill
  find finish fix floss flush fold follow forget gargle gather get give go grab greet grow hang happen hate have hear
  hesitate hide hit hold hop hum hurry hurt ignore imagine include inhale insert interrupt introduce invite join keep
  kick kneel knock know lather lay lean learn leave let lick lie listen live look lose lower make meet mention move
  mute need nod notice obey offer order organize pass pat pay pick pour pray prepare press pretend pull push put quit
  raise reach read recycle refuse relax remain remember remind remove repeat replace reply request respond return
  rinse rub save say scoop scoot scream scrub see select send settle shake share shave shout shut sing sit skip sniff
  snuggle soak speak spend spin spit spread squeeze stack stand stay stir stomp stop straighten stretch suck swallow
  sweep swish take talk teach tell thank think throw tickle tidy tie tilt try tuck turn unbuckle undress unpack unwrap
  unzip use wait wake want warn wash wear weigh whisper wiggle wipe wrap write yell
`);

/** Base forms that also open a statement as a noun or an adjective, as in "Swim class is on Monday". */
const AMBIGUOUS_VERBS = createWordSet(`
  act answer bark beep bite block board boom break bump buzz call calm change chat check clean clear click color
  colour comb cook copy cough cuddle cut dance dress drink drive drop dry empty end exit face fall fight flap flash
  float fly focus freeze guess hand head help hug jump kiss land laugh lift light line lock log mark measure mix open
  pack paint park pause pee peel pet pinch place plan play plug point poop pop post practice practise report respect
  rest ride ring rock roll rumble run scan scratch set shampoo shine show shower sign sip sleep slide slow smell smile
  sneeze sort sound splash spray start step stick sting stroke swap swim swing switch tap taste text tip touch towel
  travel trim trust type visit walk warm watch wave wet win wish work worry zip
`);

const AUXILIARIES = createWordSet(`
  am is are was were has have had do does did will would can cannot could may might must shall should
`);
const NOUNS_ENDING_IN_ING = createWordSet(`
  anything bring building ceiling clothing during evening everything filling king morning nothing pudding ring sibling
  sing something spring sting string swing thanksgiving thing wedding wing warning
`);

export function isBaseVerb(word: string): boolean {
  return PLAIN_VERBS.has(word) || AMBIGUOUS_VERBS.has(word);
}

export function isAmbiguousVerb(word: string): boolean {
  return AMBIGUOUS_VERBS.has(word);
}

export function isAuxiliary(word: string): boolean {
  return AUXILIARIES.has(word);
}

export function isGerund(word: string): boolean {
  return word.endsWith('ing') && !NOUNS_ENDING_IN_ING.has(word);
}

/** Returns "carry" for "carries", and null for a word that is not a known verb in the third person. */
export function findBaseForm(word: string): string | null {
  if (!word.endsWith('s')) {
    return null;
  }
  const candidates = [word.slice(0, -1), word.replace(/(?<=[hosxz])es$/, ''), word.replace(/ies$/, 'y')];
  return candidates.find((candidate) => candidate !== word && isBaseVerb(candidate)) ?? null;
}
