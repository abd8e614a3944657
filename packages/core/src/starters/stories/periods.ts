import type { StarterDefinition } from '../starter-definition.ts';

export const PERIODS_STARTER: StarterDefinition = {
  id: 'd0805a95-8a31-4933-a46d-03fead809a23',
  title: 'Having a period',
  situation: 'Getting and managing a period',
  ageBand: '13+',
  keywords: [
    'period',
    'menstruation',
    'menstrual',
    'menstruate',
    'tampon',
    'sanitary',
    'use pad',
    'change pad',
    'wear pad',
    'time of the month',
  ],
  pages: [
    {
      symbolIds: ['drop-of-blood', 'spiral-calendar'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'A period is when blood from the uterus comes out through the vagina.'],
        ['descriptive', 'It is not from a cut or an injury.'],
        ['affirmative', 'Periods are a normal part of having a uterus.'],
      ],
    },
    {
      symbolIds: ['tear-off-calendar'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A period comes about once a month and usually lasts three to seven days.'],
        ['descriptive', 'In the first few years, the timing is often uneven.'],
        ['descriptive', 'A calendar or an app helps predict the next one.'],
      ],
    },
    {
      symbolIds: ['briefs', 'roll-of-paper'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The first sign may be a red or brown mark in my underwear.'],
        ['descriptive', 'A pad sticks inside my underwear and soaks up the blood.'],
        ['perspective', 'If pads feel scratchy or bulky, period underwear may feel better.'],
      ],
    },
    {
      symbolIds: ['restroom', 'timer-clock'],
      tint: 'mint',
      sentences: [
        ['directive', 'I can change my pad in the bathroom about every four hours, or sooner if it feels wet.'],
        ['descriptive', 'Longer pads are made for sleeping.'],
      ],
    },
    {
      symbolIds: ['wastebasket', 'soap'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'A used pad gets wrapped and goes in the trash, because pads block toilets.'],
        ['descriptive', 'The last steps are putting on a fresh pad and washing my hands.'],
      ],
    },
    {
      symbolIds: ['couch-and-lamp', 'hot-beverage'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'I may feel tired or irritable, or have an ache low in my belly, called cramps.'],
        ['descriptive', 'Warmth, rest or gentle movement often helps.'],
      ],
    },
    {
      symbolIds: ['health-worker-medium-light', 'speech-balloon'],
      tint: 'sky',
      sentences: [
        ['directive', 'I can tell a trusted adult right away if I have strong pain or feel dizzy.'],
        ['descriptive', 'Soaking a pad in two hours, or bleeding longer than a week, is also a reason to tell.'],
        ['descriptive', 'Doctors have ways to help.'],
      ],
    },
    {
      symbolIds: ['backpack', 'jeans'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Leaks happen to most people who have periods, and cold water helps wash them out.'],
        ['directive', 'I can keep spare pads and underwear in my bag.'],
        ['descriptive', 'The school nurse usually has pads too.'],
      ],
    },
    {
      symbolIds: ['person-in-lotus-position-dark', 'purple-heart'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'School, showers and sports are all safe during a period.'],
        ['affirmative', 'It is also okay to take things more slowly on those days.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What would I put in a small period kit for my bag?' },
};
