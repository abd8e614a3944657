import type { Vocabulary } from './vocabulary.ts';

export const HYGIENE_VOCABULARY: Vocabulary = {
  concrete: {
    'toilet restroom': 'potty, bathroom, pee, poop, poo, flush, potty training, toilet training',
    'restroom toilet': 'restroom, public bathroom, locker room, changing room',
    'roll-of-paper': 'toilet paper, paper towel',
    'soap palms-up-together': 'wash hand, handwashing, hand washing',
    'bathtub person-taking-bath': 'bath, tub, bathe, bath time, bathtime',
    'lotion-bottle': 'shampoo, conditioner, lotion, deodorant, sunscreen, sunblock, sanitizer, ointment, gel, cream',
    'toothbrush tooth': 'brush teeth, toothpaste, floss, toothbrushing',
    'person-getting-haircut scissors hair-pick': 'haircut, hair cut, cut hair, hairdresser, stylist, clippers',
    'barber-pole scissors': 'barber, barbershop, barber shop, salon',
    'hair-pick': 'comb, hairbrush, brush hair, tangle, braid, ponytail, lice',
    'hand-with-fingers-splayed nail-polish': 'nail, fingernail',
    scissors: 'nail clippers, trim',
    foot: 'toenail, toe, barefoot',
    bubbles: 'bubble, foam, suds, lather, blow bubble',
    sponge: 'washcloth',
    razor: 'shave',
    microbe: 'germ, virus, bacteria, covid, infection',
    'sneezing-face': 'sneeze, tissue, blow nose, runny nose, allergy, allergic, cough',
    'wind-face': 'hand dryer, hair dryer, dryer, wind, windy',
    'potable-water': 'sink, faucet, water fountain',
    'drop-of-blood': 'blood, bleed, a period, menstruation, tampon, nosebleed',
  },
  action: {
    'soap bubbles': 'wash, scrub',
    droplet: 'wet, towel, rinse, spray, drip, sweat, spill',
    'person-curly-hair hair-pick': 'hair',
  },
  ambiguous: {
    'toothbrush hair-pick paintbrush': 'brush',
    'droplet cup-with-straw water-wave': 'water',
    'sponge roll-of-paper': 'wipe',
    'scissors adhesive-bandage': 'cut',
    sparkles: 'clean, fresh, shiny',
  },
  generic: {
    soap: 'dirty, sticky',
  },
};
