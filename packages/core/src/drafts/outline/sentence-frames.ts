import { capitalizeText } from '../../sentences/words.ts';
import type { FragmentKind } from './detect-fragment-kind.ts';
import { parseFragments, parseListFragments, type Fragment } from './parse-fragments.ts';
import { THIRD_PERSON } from './word-classes.ts';

/** `%` stands for the fragment. The `unknown` frame is grammatical for any text, and serves every kind not listed. */
export type Frames = Partial<Record<FragmentKind, string>> & { unknown: string };

const SITUATION_FRAMES: Frames = {
  statement: '%',
  action: 'This story is about what happens when I %',
  condition: 'This story is about what happens %',
  location: 'This story is about what happens %',
  feeling: 'This story is about feeling %',
  noun: 'This story is about %',
  unknown: 'This is what my story is about: %',
};
const HARD_FRAMES: Frames = {
  statement: '%',
  action: 'It may feel hard to %',
  condition: 'It may feel hard %',
  location: 'It may feel hard %',
  feeling: 'I may feel %',
  quality: 'It may feel %',
  noun: '% may feel hard',
  unknown: 'Here is what may feel hard: %',
};
const HELP_FRAMES: Frames = {
  statement: '%',
  action: 'I can %',
  condition: 'It can help %',
  noun: '% can help',
  unknown: 'Here is what can help: %',
};

const PURPOSE = 'It helps me know what to expect.';
/** An action for the adult: "give a warning", "tell me first". */
const ADULT_ACTION = /^(?:\w+ me|give|offer|explain|warn|remind|let)\b/;

export function completeSentence(text: string): string {
  return capitalizeText(/[.!?…。！？؟।]["”’)]?$/.test(text) ? text : `${text}.`);
}

export function applyFrame(frames: Frames, { kind, text }: Fragment): string {
  return (frames[kind] ?? frames.unknown).replace('%', () => text);
}

export function describeSituation(situation: string): string[] {
  const fragments = parseFragments(situation);
  const sentences = fragments.map((fragment) => completeSentence(applyFrame(SITUATION_FRAMES, fragment)));
  const needsOpening = (fragments[0]?.kind ?? 'statement') === 'statement';
  // The "It" of `PURPOSE` means the story, so no other sentence may come between them.
  return needsOpening
    ? ['This is my story.', PURPOSE, ...sentences]
    : [...sentences.slice(0, 1), PURPOSE, ...sentences.slice(1)];
}

export function describeHardParts(hard: string): string[] {
  return parseListFragments(hard).map((fragment) => completeSentence(applyFrame(HARD_FRAMES, fragment)));
}

export function describeHelps(helps: string): string[] {
  return parseListFragments(helps).map((fragment) => {
    const isAdultAction =
      fragment.kind === 'action' && (THIRD_PERSON.test(fragment.text) || ADULT_ACTION.test(fragment.text));
    return completeSentence(isAdultAction ? `Someone can ${fragment.text}` : applyFrame(HELP_FRAMES, fragment));
  });
}
