import { capitalizeText } from '../../sentences/words.ts';
import type { FragmentKind } from './detect-fragment-kind.ts';
import { isKnownNoun } from './nouns.ts';
import { joinList, parseFragments, parseListFragments, type Fragment } from './parse-fragments.ts';

/** `%` stands for the fragment. The `unknown` frame is grammatical for any text, and serves every kind not listed. */
type Frames = Partial<Record<FragmentKind, string>> & { unknown: string };

const SITUATION_FRAMES: Frames = {
  statement: '%',
  action: 'This story is about what happens when I %',
  condition: 'This story is about what happens %',
  location: 'This story is about what happens %',
  feeling: 'This story is about feeling %',
  noun: 'This story is about %',
  unknown: 'This is what my story is about: %',
};
const PLACE_FRAMES: Frames = {
  statement: '%',
  location: 'I will be %',
  noun: 'I will be at %',
  unknown: 'This is where I will be: %',
};
const STEP_FRAMES: Frames = {
  statement: '%',
  action: 'I %',
  feeling: 'I may feel %',
  quality: 'it may be %',
  noun: 'it is time for %',
  unknown: 'it is time for this: %',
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

const MIDDLE_STEP_OPENINGS = ['Next,', 'Then', 'After that,'];
const ENCLOSED_PLACE =
  /^(?:the|my|our|an?) (?:\w+ )?(?:\w*room|kitchen|cafeteria|hall|hallway|car|tub|bath|garden|yard)\b|^(?:bed|class)$/;
const SURFACE_PLACE = /^(?:the|my|our|an?) (?:\w+ )?(?:bus|train|plane|airplane|boat|playground)$/;
const PLACE_NAME = /^\p{Lu}\S+(?: \p{Lu}\S*)+$/u;
const OTHER_PERSON = /\b(?:he|she|him|his|her)\b|\[name\]/i;
const READER_ALONE = /^(?:(?:just |only )?(?:me|myself|I)|nobody|no one)$/i;

function completeSentence(text: string): string {
  return capitalizeText(/[.!?…。！？؟।]["”’)]?$/.test(text) ? text : `${text}.`);
}

function applyFrame(frames: Frames, { kind, text }: Fragment): string {
  return (frames[kind] ?? frames.unknown).replace('%', () => text);
}

export function describeSituation(situation: string): string[] {
  const fragments = parseFragments(situation);
  const sentences = fragments.map((fragment) => completeSentence(applyFrame(SITUATION_FRAMES, fragment)));
  const needsOpening = (fragments[0]?.kind ?? 'statement') === 'statement';
  return needsOpening ? ['This is my story.', ...sentences] : sentences;
}

function formatPlace(fragment: Fragment): Fragment {
  const { kind, text } = fragment;
  if (kind !== 'noun' && kind !== 'location' && PLACE_NAME.test(text)) {
    // "Go to" fits a business and a city alike; "be at" does not.
    return { kind: 'statement', text: `I will go to ${text}` };
  }
  if (kind === 'unknown') {
    return { kind, text: capitalizeText(text) };
  }
  if (kind === 'noun' && ENCLOSED_PLACE.test(text)) {
    return { kind: 'location', text: `in ${text}` };
  }
  return kind === 'noun' && SURFACE_PLACE.test(text) ? { kind: 'location', text: `on ${text}` } : fragment;
}

export function describePlace(place: string): string[] {
  return parseFragments(place).map((fragment) => completeSentence(applyFrame(PLACE_FRAMES, formatPlace(fragment))));
}

/** An unknown single word is a job if it ends like one, and otherwise a name. */
function formatPerson({ kind, text }: Fragment): string {
  if (kind !== 'unknown' || !/^\p{Ll}+$/u.test(text) || isKnownNoun(text) || /^(?:every|some|staff)/.test(text)) {
    return text;
  }
  return /(?:ist|cian|\w{4}[eo]r|man)$/.test(text) ? `the ${text}` : capitalizeText(text);
}

export function describePeople(people: string[]): string[] {
  const fragments = people.flatMap(parseFragments);
  const statements = fragments.filter(({ kind, text }) => kind === 'statement' && !/(?:^| )I$/.test(text));
  const persons = fragments
    .filter((fragment) => !statements.includes(fragment))
    // "Dr. Lee, the dentist" is one person.
    .flatMap(({ text }) => text.replace(/^((?:Dr|Mrs?|Ms)\.? \S+), ((?:the|my) \w+)$/, '$1 ($2)').split(/,? and |, /))
    .flatMap(parseFragments);
  const names = persons.filter(({ text }) => !READER_ALONE.test(text)).map(formatPerson);
  const subjects = names.length < persons.length ? [...names, 'I'] : names;
  const presence = names.length > 0 ? `${joinList(subjects)} will be there` : 'It will be just me';
  return [...(persons.length > 0 ? [presence] : []), ...statements.map(({ text }) => text)].map(completeSentence);
}

function getStepOpening(stepIndex: number, stepCount: number): string {
  if (stepIndex === 0) {
    return 'First,';
  }
  if (stepIndex === stepCount - 1 && stepCount > 2) {
    return 'At the end,';
  }
  return MIDDLE_STEP_OPENINGS[(stepIndex - 1) % MIDDLE_STEP_OPENINGS.length] ?? '';
}

/** Returns the sentences of each step that is not blank. */
export function describeSteps(steps: string[]): string[][] {
  const parsedSteps = steps.map(parseFragments).filter((fragments) => fragments.length > 0);
  return parsedSteps.map((fragments, stepIndex) =>
    fragments.map((fragment, fragmentIndex) => {
      const clause = applyFrame(STEP_FRAMES, fragment);
      const hasOwnOpening = /^(?:when|if|after|before|at|sometimes|I will try not)\b|\?$/i.test(clause);
      const needsOpening = fragmentIndex === 0 && parsedSteps.length > 1 && !hasOwnOpening;
      return completeSentence(needsOpening ? `${getStepOpening(stepIndex, parsedSteps.length)} ${clause}` : clause);
    }),
  );
}

export function describeHardParts(hard: string): string[] {
  return parseListFragments(hard).map((fragment) => completeSentence(applyFrame(HARD_FRAMES, fragment)));
}

export function describeHelps(helps: string): string[] {
  return parseListFragments(helps).map((fragment) => {
    // "Give him a warning" is for the adult to do.
    const isAdultAction =
      fragment.kind === 'action' &&
      (OTHER_PERSON.test(fragment.text) || /^(?:\w+ me|give|offer|explain|warn|remind|let)\b/.test(fragment.text));
    return completeSentence(isAdultAction ? `Someone can ${fragment.text}` : applyFrame(HELP_FRAMES, fragment));
  });
}
