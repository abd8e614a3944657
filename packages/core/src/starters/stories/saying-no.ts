import type { StarterDefinition } from '../starter-definition.ts';

export const SAYING_NO_STARTER: StarterDefinition = {
  id: 'b13be25c-0fdf-435b-ac81-d596dd1039b3',
  title: 'Saying no',
  situation: 'Saying no and setting boundaries',
  ageBand: '13+',
  keywords: [
    'say no',
    'consent',
    'boundary',
    'peer pressure',
    'unwanted touch',
    'body safety',
    'stand up for',
    'self advocacy',
    'assertive',
  ],
  pages: [
    {
      symbolIds: ['person-gesturing-no-medium-light'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'A boundary is a limit on what is okay with me.'],
        ['affirmative', 'I have the right to set boundaries about my body, my things and my time.'],
      ],
    },
    {
      symbolIds: ['thinking-face'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Someone may ask for a hug, money or a photo, or dare me to do something risky.'],
        ['perspective', 'I may feel tense or unsure, or I may only notice the feeling later.'],
        ['directive', 'I can say, “I need time to think.”'],
      ],
    },
    {
      symbolIds: ['raised-hand-medium-light', 'speech-balloon'],
      tint: 'sky',
      sentences: [
        ['directive', 'I can say no by speaking, typing, shaking my head or walking away.'],
        ['affirmative', 'It is okay to say no without giving a reason.'],
      ],
    },
    {
      symbolIds: ['counterclockwise-arrows-button'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'Saying yes once does not mean yes the next time.'],
        ['affirmative', 'It is okay to change my mind, even in the middle of something.'],
      ],
    },
    {
      symbolIds: ['busts-in-silhouette', 'warning'],
      tint: 'peach',
      sentences: [
        ['perspective', 'The other person may feel disappointed, and a real friend still accepts my answer.'],
        ['descriptive', 'Asking again and again, making threats or offering gifts for a yes is called pressure.'],
      ],
    },
    {
      symbolIds: ['speaking-head', 'teacher-dark'],
      tint: 'butter',
      sentences: [
        ['directive', 'If someone pressures me, or touches me in a way I do not want, I can tell a trusted adult.'],
        ['affirmative', 'It is okay to tell, even if I promised to keep it secret.'],
      ],
    },
    {
      symbolIds: ['person-medium-light', 'older-person-medium'],
      tint: 'mint',
      sentences: [
        ['affirmative', 'What that person did is not my fault, even if I did not say no.'],
        ['descriptive', 'Sometimes the first adult does not understand.'],
        ['directive', 'I can keep telling adults until one of them helps.'],
      ],
    },
    {
      symbolIds: ['handshake'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Other people have boundaries too.'],
        ['descriptive', 'Going quiet or moving away may be their way of saying no.'],
        ['affirmative', 'It is important to stop when someone tells me no.'],
      ],
    },
    {
      symbolIds: ['person-medium-light', 'green-heart'],
      tint: 'sky',
      sentences: [
        ['perspective', 'Saying no often feels easier after practicing with someone safe.'],
        ['affirmative', 'My comfort and my safety matter.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'Which words or signal would I like to use when I mean no?' },
};
