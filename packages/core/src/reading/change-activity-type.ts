import type { Activity } from '../story/page-schema.ts';

const DEFAULT_BREATH_COUNT = 3;

export const DEFAULT_ACTIVITY_PROMPTS: Record<Activity['type'], string> = {
  question: 'What can help me?',
  breath: 'I can take some slow breaths.',
  find: 'Find something you like in the picture.',
};

/** Keeps a prompt that the user wrote, and replaces a default one. */
export function changeActivityType(activity: Activity | null, type: Activity['type']): Activity {
  if (activity?.type === type) {
    return activity;
  }
  const hasCustomPrompt = activity !== null && activity.prompt !== DEFAULT_ACTIVITY_PROMPTS[activity.type];
  const prompt = hasCustomPrompt ? activity.prompt : DEFAULT_ACTIVITY_PROMPTS[type];
  return type === 'breath' ? { type, prompt, breathCount: DEFAULT_BREATH_COUNT } : { type, prompt };
}
