import type { StarterDefinition } from '../starter-definition.ts';

export const NEW_BABY_STARTER: StarterDefinition = {
  id: 'd256119e-8ab6-4442-a491-37fceffb6de1',
  title: 'A new baby',
  situation: 'A new baby in the family',
  ageBand: '3-5',
  keywords: [
    'baby',
    'new baby',
    'newborn',
    'new sibling',
    'new brother',
    'new sister',
    'become big brother',
    'become big sister',
    'being big brother',
    'being big sister',
    'pregnant',
    'pregnancy',
  ],
  pages: [
    {
      symbolIds: ['baby-medium-dark', 'baby-bottle'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'A new baby is joining my family.'],
        ['descriptive', 'The baby will live with us.'],
      ],
    },
    {
      symbolIds: ['baby-medium-dark', 'zzz'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'New babies are very small.'],
        ['descriptive', 'They sleep, drink milk and need clean diapers.'],
        ['descriptive', 'They are too little to play yet.'],
      ],
    },
    {
      symbolIds: ['speaker-high-volume', 'headphone'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Babies cry because they do not have words.'],
        ['descriptive', 'Helping the baby is a job for grown-ups.'],
        ['directive', 'I can cover my ears or go to a quiet room.'],
      ],
    },
    {
      symbolIds: ['person-feeding-baby-medium-dark'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The baby needs a lot of care, so sometimes I may wait.'],
        ['directive', 'I can say or show, “I need you too.”'],
      ],
    },
    {
      symbolIds: ['smiling-face-with-smiling-eyes', 'slightly-frowning-face'],
      tint: 'mint',
      sentences: [
        ['perspective', 'I may feel happy, grumpy or not sure about the baby.'],
        ['affirmative', 'All of my feelings are okay.'],
      ],
    },
    {
      symbolIds: ['foot-medium-dark', 'musical-notes'],
      tint: 'peach',
      sentences: [
        ['directive', 'If I want to, I can sing to the baby or softly touch the baby’s feet.'],
        ['descriptive', 'A grown-up shows me how.'],
      ],
    },
    {
      symbolIds: ['teddy-bear', 'open-book'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Some things at home will change, and many will stay the same.'],
        ['descriptive', 'There will still be time for me.'],
      ],
    },
    {
      symbolIds: ['child-medium-dark', 'red-heart', 'baby-medium-dark'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'My family loves the baby.'],
        ['perspective', 'My family loves me just as much as before.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What do I like to do with my grown-up, just the two of us?' },
};
