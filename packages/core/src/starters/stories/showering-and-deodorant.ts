import type { StarterDefinition } from '../starter-definition.ts';

export const SHOWERING_AND_DEODORANT_STARTER: StarterDefinition = {
  id: 'e3d5b628-e87c-4c01-a43c-1f182aee6742',
  title: 'Showers and deodorant',
  situation: 'Showering and using deodorant',
  ageBand: '13+',
  keywords: ['shower', 'deodorant', 'antiperspirant', 'body odor', 'body odour', 'hygiene', 'sweat', 'smell bad'],
  pages: [
    {
      symbolIds: ['shower', 'lotion-bottle'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Teenagers sweat more than younger kids do.'],
        ['descriptive', 'When sweat mixes with bacteria on the skin, it makes a smell called body odor.'],
        ['affirmative', 'This is a normal part of growing up.'],
      ],
    },
    {
      symbolIds: ['nose-light', 'alarm-clock'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'It is hard for people to notice their own smell.'],
        ['descriptive', 'That is why many people shower once a day and after exercise.'],
        ['directive', 'I can pick the time of day that suits me.'],
      ],
    },
    {
      symbolIds: ['shower', 'thermometer'],
      tint: 'mint',
      sentences: [
        ['perspective', 'The spray, the echo or the change in temperature may feel intense.'],
        ['directive', 'I can adjust the water before I get in, or play music.'],
        ['descriptive', 'On hard days, a soapy washcloth at the sink works too.'],
      ],
    },
    {
      symbolIds: ['soap', 'sponge'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'Soap matters most on my armpits, groin, bottom and feet.'],
        ['descriptive', 'Warm water is enough for sensitive skin on the genitals.'],
        ['descriptive', 'Rinsing well keeps my skin from itching.'],
      ],
    },
    {
      symbolIds: ['lotion-bottle', 'bubbles'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Some hair needs shampoo most days, and some needs it once a week or less.'],
        ['descriptive', 'Tipping my head back keeps the foam out of my eyes.'],
      ],
    },
    {
      symbolIds: ['flexed-biceps-light', 'sparkles'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Deodorant goes on dry armpits, with two or three swipes on each side.'],
        ['perspective', 'It may feel cold or sticky for a minute.'],
        ['directive', 'I can try a different kind, or one with no scent.'],
      ],
    },
    {
      symbolIds: ['t-shirt', 'socks'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Sweat stays in clothes, so clean underwear, socks and a shirt come next.'],
        ['affirmative', 'It is fine to own several of the same comfortable shirt.'],
      ],
    },
    {
      symbolIds: ['clipboard', 'person-light'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Plenty of people use a checklist or a phone reminder for these steps.'],
        ['perspective', 'With practice, the routine may start to feel like my own.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'What is one thing that would make showering more comfortable for me?' },
};
