import type { StarterDefinition } from '../starter-definition.ts';

export const FIRE_DRILL_STARTER: StarterDefinition = {
  id: '5efe0f69-a863-4a98-a832-7b31908076b9',
  title: 'Fire drill at school',
  situation: 'A fire drill at school',
  ageBand: '6-8',
  keywords: ['fire drill', 'firedrill', 'fire alarm', 'smoke alarm', 'fire practice', 'evacuation'],
  pages: [
    {
      symbolIds: ['bell', 'fire-engine'],
      tint: 'lilac',
      sentences: [
        ['descriptive', 'Sometimes my school has a fire drill.'],
        ['descriptive', 'A drill is practice for leaving the building safely.'],
        ['descriptive', 'In a drill, there is no real fire.'],
      ],
    },
    {
      symbolIds: ['speaker-high-volume'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'The alarm is very loud so that people in every room hear it.'],
        ['descriptive', 'A light may flash too.'],
        ['perspective', 'The sudden sound may surprise me or hurt my ears.'],
      ],
    },
    {
      symbolIds: ['headphone', 'ear-medium-dark'],
      tint: 'butter',
      sentences: [
        ['directive', 'I can cover my ears, or wear my headphones if they are next to me.'],
        ['affirmative', 'It is okay not to like the alarm.'],
      ],
    },
    {
      symbolIds: ['teacher-light', 'door'],
      tint: 'mint',
      sentences: [
        ['perspective', 'My teacher knows what to do.'],
        ['descriptive', 'Our class lines up at the door, and our things stay in the room.'],
        ['descriptive', 'If I am in another room, an adult there helps me.'],
      ],
    },
    {
      symbolIds: ['person-walking-medium-dark', 'deciduous-tree'],
      tint: 'lilac',
      sentences: [
        ['directive', 'I will try to walk outside with my class.'],
        ['descriptive', 'The alarm usually sounds quieter outside.'],
      ],
    },
    {
      symbolIds: ['clipboard', 'hourglass-not-done'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'At our meeting place, my teacher checks that each child is there.'],
        ['descriptive', 'Then there is some waiting.'],
        ['affirmative', 'It is okay to rock or squeeze my hands while I wait.'],
      ],
    },
    {
      symbolIds: ['bell-with-slash', 'school'],
      tint: 'sky',
      sentences: [['descriptive', 'The alarm stops, and an adult says when it is time to go back in.']],
    },
    {
      symbolIds: ['relieved-face', 'couch-and-lamp'],
      tint: 'mint',
      sentences: [
        ['perspective', 'My body may feel shaky for a little while.'],
        ['directive', 'I can ask for some quiet time.'],
        ['affirmative', 'Practicing helps keep all of us safe.'],
      ],
    },
  ],
  activity: { type: 'breath', prompt: 'Slow breaths can help after a loud sound. Let’s try four.', breathCount: 4 },
};
