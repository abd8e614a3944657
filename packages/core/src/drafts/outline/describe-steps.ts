import { parseFragments, type Fragment } from './parse-fragments.ts';
import { applyFrame, completeSentence, type Frames } from './sentence-frames.ts';
import { isCommonWord, isFunctionWord } from './word-classes.ts';

const STEP_FRAMES: Frames = {
  statement: '%',
  action: 'I %',
  feeling: 'I may feel %',
  quality: 'it may be %',
  noun: 'it is time for %',
  unknown: 'Here is one step: %',
};
const MIDDLE_STEP_OPENINGS = ['Next,', 'Then', 'After that,'];
/** Reads badly after "Next": "when it rings, I go", "I will try not to run", or a question. */
const OWN_OPENING = /^(?:when|if|after|before|at|sometimes|I will try not)\b|\?$/i;
/** "bedtime", "circle time" */
const TIME_NAME = /^(?:\w+ |bed|bath|nap|play|lunch|story)time$/;
/** The child does not drive. */
const DRIVING = /^(?:drive|park)\b/;

interface StepPosition {
  /** Precedes a clause: "First, I sit." */
  opening: string;
  /** Names a step that is not a clause: "Here is the first step: shoes off." */
  ordinal: string;
}

function getStepPosition(stepIndex: number, stepCount: number): StepPosition {
  if (stepIndex === 0) {
    return { opening: 'First,', ordinal: 'first' };
  }
  if (stepIndex === stepCount - 1 && stepCount > 2) {
    return { opening: 'At the end,', ordinal: 'last' };
  }
  return { opening: MIDDLE_STEP_OPENINGS[(stepIndex - 1) % MIDDLE_STEP_OPENINGS.length] ?? '', ordinal: 'next' };
}

/** A step usually opens with a verb, so an unlisted word before a noun is not trusted: "clip nails". */
function demoteDoubtfulNoun(fragment: Fragment): Fragment {
  const [firstWord = '', ...otherWords] = fragment.text.split(' ');
  const opensWithUnlistedWord = /^[a-z]+$/.test(firstWord) && !isFunctionWord(firstWord) && !isCommonWord(firstWord);
  const isDoubtful = opensWithUnlistedWord && otherWords.length > 0 && !TIME_NAME.test(fragment.text);
  return fragment.kind === 'noun' && isDoubtful ? { ...fragment, kind: 'unknown' } : fragment;
}

function frameFragment(fragment: Fragment): string {
  if (fragment.kind === 'noun' && TIME_NAME.test(fragment.text)) {
    return `it is ${fragment.text}`;
  }
  if (fragment.kind === 'action' && DRIVING.test(fragment.text)) {
    return `we ${fragment.text}`;
  }
  if (fragment.kind === 'action' && fragment.text.startsWith('be ')) {
    return `I can ${fragment.text}`;
  }
  return applyFrame(STEP_FRAMES, fragment);
}

function introduceStep(fragment: Fragment, { opening, ordinal }: StepPosition): string {
  if (STEP_FRAMES[fragment.kind] === undefined || fragment.kind === 'unknown') {
    return `Here is the ${ordinal} step: ${fragment.text}`;
  }
  const clause = frameFragment(fragment);
  return OWN_OPENING.test(clause) ? clause : `${opening} ${clause}`;
}

/** Returns the sentences of each step that is not blank. */
export function describeSteps(steps: string[]): string[][] {
  const parsedSteps = steps
    .map((step) => parseFragments(step).map(demoteDoubtfulNoun))
    .filter((fragments) => fragments.length > 0);
  return parsedSteps.map((fragments, stepIndex) =>
    fragments.map((fragment, fragmentIndex) => {
      const needsPosition = fragmentIndex === 0 && parsedSteps.length > 1;
      const position = getStepPosition(stepIndex, parsedSteps.length);
      return completeSentence(needsPosition ? introduceStep(fragment, position) : frameFragment(fragment));
    }),
  );
}
