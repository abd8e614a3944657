// Each label is a noun phrase, so any comma-separated selection fits the outline's sentence frames.
export const HARD_SUGGESTIONS = ['Loud noises', 'Bright lights', 'Waiting', 'Being touched', 'New people', 'Crowds'];

export const HELP_SUGGESTIONS = [
  'Headphones',
  'Deep breaths',
  'Taking a break',
  'A favorite toy',
  'Counting to ten',
  'A timer',
];
