import { createWordSet } from '../../sentences/words.ts';

/** The determiner that a noun takes when an answer leaves it out, as in "sit in chair". */
const NOUNS_BY_DETERMINER: [determiner: string, nouns: ReadonlySet<string>][] = [
  [
    'my',
    createWordSet(`
      aide arm arms aunt backpack bag bear bedroom belt bike birthday blanket blankie body bottle brother buddy bunny
      chest chewy classmates clothes coat cousin cousins cubby cup doll ear ears eyes face family father feet finger
      foot friend friends goggles grandfather grandmother grandparents hair hands hat head heart height helmet iPad
      ipad inhaler jacket knee leg legs lip locker lunchbox mother mouth nails name neck necklace nose pajamas pants
      parents phone pillow pjs plate pyjamas room seat seatbelt shirt shoe shoes sister sleeve socks stuffie swimsuit
      tablet teacher teddy teeth temperature throat ticket tongue tooth toothbrush towel tray tummy turn tutor uncle
      uniform vest voice weight wheelchair
    `),
  ],
  [
    'the',
    createWordSet(`
      airplane airport alarm ambulance aquarium assistant attendant baby babysitter band barber bathroom beach bell
      bench blender boat building bus cafe cafeteria camera cape car carpet cart cashier ceiling cemetery center centre
      chair checkout cinema classroom clinic clippers coach computer corner counselor counter court crowd cuff curtain
      dark dentist desk dishwasher doctor door drill driver dryer elevator entrance escalator farm faucet ferry field
      flash floor garden gate gym hairdresser hairdryer hall hallway hospital hotel hygienist instructor kitchen lab
      librarian library lifeguard light lobby lunchroom machine mall manager menu mirror mosque museum needle noise
      nurse office optometrist orthodontist park pediatrician pharmacy photographer pilot plane playground pool potty
      power principal rain razor receptionist restaurant road rug salon scale screen secretary server shop shower
      sidewalk sink siren sky slide smell sound sprayer stage stairs station stethoscope stool store storm street
      stylist substitute subway supermarket surgeon synagogue table temple taste taxi tech theater theatre therapist
      thermometer toilet train truck tub tv vacuum vet waiter waitress wall ward whistle wind window yard zoo
    `),
  ],
  [
    'a',
    createWordSet(`
      appointment badge ball balloon band-aid bandage bandaid bath bite book break candle card cast cat chart check-up
      checkup concert cookie countdown cuddle dog exam fidget filling flashlight flight funeral game gift gown haircut
      holiday house hug injection interview jab job lesson meeting lollipop mask movie nap operation pad parade party
      photo picnic picture pinch plaster playdate present prize puppy puzzle question recital reward schedule shot sip
      sleepover snack song sticker story straw swab test thunderstorm timer tissue torch toy treat trip vacation
      vaccine video visit walk warning wedding x-ray xray
    `),
  ],
];

/** Nouns that need no determiner. */
const MASS_NOUNS = createWordSet(`
  assembly bed bedtime breakfast bubbles cake camp candy change church class college cream day daycare dessert dinner
  fireworks fluoride food gum headphones help home homework juice kids kindergarten lunch medicine milk morning music
  night nursery pain paperwork people pizza playdough practice praise preschool pressure putty recess school security
  shampoo silence soap soccer space staff strangers sunglasses therapy thunder time toothpaste touch traffic water work
`);

/** Words that can stand between a determiner and its noun. */
const MODIFIERS = createWordSet(`
  big blood blue bright busy buzzing calm chewy cold deep dental extra eye favorite favourite fidget field fire first
  flu front grocery hand heating little local long loose loud new night noise-cancelling numbing old older own quick
  quiet red same scary sensory sharp short small soft special speech strange stress strong stuffed substitute swim
  swimming tight tiny trampoline video visual waiting warm water weighted weird whole younger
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
