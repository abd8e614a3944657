import type { StarterDefinition } from '../starter-definition.ts';

export const BODY_CHANGES_STARTER: StarterDefinition = {
  id: 'c6b5b30f-f71c-4283-a564-d7ceb45abce1',
  title: 'My body is changing',
  situation: 'Body changes during puberty',
  ageBand: '13+',
  keywords: [
    'puberty',
    'body change',
    'body is changing',
    'changing body',
    'grow up',
    'body hair',
    'pubic hair',
    'voice change',
    'acne',
    'pimple',
    'erection',
    'wet dream',
    'breast',
    'bra',
  ],
  pages: [
    {
      symbolIds: ['seedling', 'person-standing-medium'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Puberty is the time when a child’s body slowly becomes an adult body.'],
        ['descriptive', 'It usually starts between ages 8 and 14 and takes several years.'],
        ['affirmative', 'It is normal to start earlier or later than my friends.'],
      ],
    },
    {
      symbolIds: ['straight-ruler', 'running-shoe'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Chemicals called hormones make me grow taller and change shape.'],
        ['perspective', 'I may feel extra hungry, tired or clumsy for a while.'],
      ],
    },
    {
      symbolIds: ['mirror', 'droplet'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Hair grows in my armpits, around my genitals and sometimes on my face.'],
        ['descriptive', 'My skin may sweat more and get pimples.'],
      ],
    },
    {
      symbolIds: ['t-shirt', 'spiral-calendar'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'People with a vulva usually grow breasts and start having periods.'],
        ['descriptive', 'Some clear or white fluid from the vagina, called discharge, is common too.'],
      ],
    },
    {
      symbolIds: ['speaking-head', 'crescent-moon'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'People with a penis usually get a deeper voice, and their penis and testicles grow.'],
        ['descriptive', 'Sometimes the penis gets hard for a while, which is called an erection.'],
        ['descriptive', 'Fluid called semen may come out during sleep, and this is harmless.'],
      ],
    },
    {
      symbolIds: ['smiling-face-with-smiling-eyes', 'confused-face'],
      tint: 'sky',
      sentences: [
        ['perspective', 'My emotions may feel stronger or change faster than before.'],
        ['perspective', 'I may have crushes on people, or I may not.'],
        ['affirmative', 'It is okay to have mixed feelings about growing up.'],
      ],
    },
    {
      symbolIds: ['locked', 'raised-hand-medium'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'The parts of my body that underwear covers are private.'],
        ['directive', 'If anyone asks to see or touch them, I can say no and tell an adult I trust.'],
        ['descriptive', 'A doctor may check them after asking me, with an adult I trust in the room.'],
      ],
    },
    {
      symbolIds: ['speech-balloon', 'health-worker-dark'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Every adult I know went through puberty.'],
        ['directive', 'If something hurts or worries me, I can ask a trusted adult, out loud or in writing.'],
      ],
    },
    {
      symbolIds: ['person-medium', 'green-heart'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'These changes happen a little at a time.'],
        ['affirmative', 'It is fine to keep loving the things I love at any age.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'Who is an adult I would feel comfortable asking about my body?' },
};
