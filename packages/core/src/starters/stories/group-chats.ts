import type { StarterDefinition } from '../starter-definition.ts';

export const GROUP_CHATS_STARTER: StarterDefinition = {
  id: '31097842-78b7-4c75-afc6-f4a73399758e',
  title: 'Group chats',
  situation: 'Taking part in group chats',
  ageBand: '13+',
  keywords: [
    'group chat',
    'groupchat',
    'group text',
    'chat online',
    'texting',
    'text message',
    'messaging',
    'social media',
    'whatsapp',
    'discord',
    'snapchat',
    'online safety',
    'cyberbullying',
  ],
  pages: [
    {
      symbolIds: ['mobile-phone', 'speech-balloon'],
      tint: 'peach',
      sentences: [
        ['descriptive', 'A group chat is a conversation where several people get the same messages.'],
        ['descriptive', 'People use them to make plans, share interests and joke around.'],
      ],
    },
    {
      symbolIds: ['busts-in-silhouette', 'camera'],
      tint: 'sky',
      sentences: [
        ['descriptive', 'Anyone in the chat is able to save or forward what I send, even if I delete it later.'],
        ['directive', 'I will try to keep passwords, my address and private photos out of chats.'],
      ],
    },
    {
      symbolIds: ['hourglass-not-done'],
      tint: 'butter',
      sentences: [
        ['descriptive', 'Replies may take minutes or hours, and some messages get no reply.'],
        ['perspective', 'That may feel worrying.'],
        ['descriptive', 'Usually it means that people are busy.'],
      ],
    },
    {
      symbolIds: ['thinking-face', 'red-question-mark'],
      tint: 'lilac',
      sentences: [
        ['perspective', 'Many people find it hard to tell if a message is a joke.'],
        ['directive', 'I can ask, “Do you mean that seriously?”'],
      ],
    },
    {
      symbolIds: ['pause-button', 'mending-heart'],
      tint: 'mint',
      sentences: [
        ['perspective', 'People who are upset sometimes send things that they regret.'],
        ['descriptive', 'Waiting a few minutes before sending helps, and so does an apology afterward.'],
      ],
    },
    {
      symbolIds: ['bell-with-slash'],
      tint: 'sky',
      sentences: [
        ['perspective', 'A busy chat may feel exhausting.'],
        ['affirmative', 'It is okay to mute it, to read without replying, or to leave.'],
      ],
    },
    {
      symbolIds: ['warning', 'speaking-head'],
      tint: 'peach',
      sentences: [
        [
          'descriptive',
          'Sometimes a person sends cruel messages, asks for private pictures or wants me to keep a secret.',
        ],
        ['directive', 'I can stop replying and show an adult I trust.'],
        ['affirmative', 'It is okay to get help, even if I already answered or sent something.'],
      ],
    },
    {
      symbolIds: ['person-medium-dark', 'blue-heart'],
      tint: 'mint',
      sentences: [
        ['descriptive', 'In a friendly chat, people accept each other’s ways of talking.'],
        ['affirmative', 'I deserve respect online, the same as anywhere else.'],
      ],
    },
  ],
  activity: { type: 'question', prompt: 'If a message made me uncomfortable, which adult would I show it to?' },
};
