function listGenderVariants(name: string): string[] {
  return [`person-${name}`, `man-${name}`, `woman-${name}`];
}

const WEAPONS_AND_VIOLENCE = [
  'axe',
  'bomb',
  'boomerang',
  'bow-and-arrow',
  'boxing-glove',
  'carpentry-saw',
  'chains',
  'collision',
  'crossed-swords',
  'dagger',
  'firecracker',
  'hammer-and-pick',
  'hook',
  'kitchen-knife',
  'military-helmet',
  'mouse-trap',
  'ninja',
  'oncoming-fist',
  'person-fencing',
  'pick',
  'shield',
  'trident-emblem',
  'water-pistol',
  ...listGenderVariants('wrestling'),
];

const ALCOHOL_TOBACCO_AND_GAMBLING = [
  'amphora',
  'beer-mug',
  'bottle-with-popping-cork',
  'cigarette',
  'clinking-beer-mugs',
  'clinking-glasses',
  'cocktail-glass',
  'no-smoking',
  'sake',
  'slot-machine',
  'tropical-drink',
  'tumbler-glass',
  'wine-glass',
  'woozy-face',
];

const RUDE = [
  'face-with-rolling-eyes',
  'face-with-symbols-on-mouth',
  'lying-face',
  'middle-finger',
  'nerd-face',
  'pinched-fingers',
  'sign-of-the-horns',
];

const FRIGHTENING = [
  'alien',
  'anatomical-heart',
  'angry-face-with-horns',
  'biohazard',
  'clown-face',
  'coffin',
  'derelict-house',
  'exploding-head',
  'face-screaming-in-fear',
  'face-vomiting',
  'funeral-urn',
  'ghost',
  'goblin',
  'headstone',
  'joker',
  'knocked-out-face',
  'melting-face',
  'ogre',
  'pirate-flag',
  'radioactive',
  'skull',
  'skull-and-crossbones',
  'smiling-face-with-horns',
  'troll',
  ...listGenderVariants('supervillain'),
  ...listGenderVariants('vampire'),
  ...listGenderVariants('zombie'),
];

const SUGGESTIVE = [
  'bikini',
  'biting-lip',
  'drooling-face',
  'heart-on-fire',
  'kiss-mark',
  'love-hotel',
  'no-one-under-eighteen',
  'smirking-face',
  ...listGenderVariants('with-bunny-ears'),
];

/** Ids, without a skin tone, of the symbols that are never suggested or found. */
export const UNSUITABLE_SYMBOL_IDS: ReadonlySet<string> = new Set([
  ...WEAPONS_AND_VIOLENCE,
  ...ALCOHOL_TOBACCO_AND_GAMBLING,
  ...RUDE,
  ...FRIGHTENING,
  ...SUGGESTIVE,
]);
