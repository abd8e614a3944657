import { createWordSet } from '../../sentences/words.ts';

/** The determiner that a noun takes when an answer leaves it out, as in "sit in chair". */
const NOUNS_BY_DETERMINER: [determiner: string, nouns: ReadonlySet<string>][] = [
  [
    'my',
    createWordSet(`
      aide arm aunt backpack bag bear bedroom belt bike birthday blanket blankie body brother chewy classmates clothes
      coat cousin cousins ear ears eyes face family feet finger friend friends grandparents hair hands head heart helmet
      ipad jacket lunchbox mouth nails name neck nose pajamas pants parents pyjamas room seat seatbelt shirt shoes sister
      sleeve socks stuffie tablet teacher teddy teeth temperature toothbrush tummy turn uncle
    `),
  ],
  [
    'the',
    createWordSet(`
      airplane airport alarm assistant attendant baby babysitter barber bathroom beach bell blender building bus cafeteria
      cape car cart cashier center centre chair checkout cinema classroom clinic clippers coach corner counter crowd dark
      dentist desk doctor door drill driver dryer elevator floor gate gym hairdresser hall hallway hospital hotel hygienist
      instructor kitchen librarian library lifeguard light lunchroom machine mall mirror museum needle noise nurse office
      park pilot plane playground pool potty principal receptionist restaurant road salon scale shop shower sink slide
      smell sound station store street stylist supermarket table taste theater therapist toilet train tub vacuum vet
      window zoo
    `),
  ],
  [
    'a',
    createWordSet(`
      appointment ball bandage bandaid band-aid bath book break card check-up checkup countdown cuddle dog exam fidget
      filling flight funeral game haircut house hug injection lesson lollipop mask movie party picture playdate prize
      reward schedule shot sleepover snack song sticker story test timer toy treat trip vaccine video visit walk warning
      wedding x-ray xray
    `),
  ],
];

/** Nouns that need no determiner. */
const MASS_NOUNS = createWordSet(`
  bed bedtime breakfast cake camp change church class daycare dinner food help home homework kindergarten lunch medicine
  music nursery pain pizza practice praise preschool pressure recess school security shampoo soap space therapy time
  toothpaste touch traffic water work
`);

/** Words that can stand between a determiner and its noun. */
const MODIFIERS = createWordSet(`
  big blood blue bright buzzing calm cold deep dental extra eye favorite favourite field fire first flu front grocery
  hand little local long loose loud new older quiet red small soft special speech stress strong stuffed substitute
  swim swimming visual waiting weighted younger
`);

export function findDeterminer(noun: string): string | undefined {
  return NOUNS_BY_DETERMINER.find(([, nouns]) => nouns.has(noun))?.[0];
}

export function isKnownNoun(word: string): boolean {
  return MASS_NOUNS.has(word) || findDeterminer(word) !== undefined;
}

export function isModifier(word: string): boolean {
  return MODIFIERS.has(word);
}
