import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkSentence } from '../sentences/check-sentence.ts';
import { getPagesRatio } from '../sentences/sentence-ratio.ts';
import { STORY_LIMITS } from '../story/limits.ts';
import { maskReaderName } from '../story/reader-name.ts';
import { removeUnstorableCharacters } from '../story/text-schema.ts';
import { HARD_SUGGESTIONS, HELP_SUGGESTIONS } from './answer-suggestions.ts';
import { createOutline } from './create-outline.ts';
import type { DraftAnswers } from './draft-schema.ts';
import { validateDraft } from './validate-draft.ts';

function listSentences(answers: Partial<DraftAnswers>): string[] {
  return createOutline({ situation: 'dentist', ...answers }).pages.flatMap((page) =>
    page.sentences.map(({ text }) => text),
  );
}

test.each<[Partial<DraftAnswers>, string]>([
  [{ situation: 'dentist' }, 'This story is about the dentist.'],
  [{ situation: 'Going to the dentist' }, 'This story is about going to the dentist.'],
  [{ situation: 'FIRE DRILL' }, 'This story is about the fire drill.'],
  [{ situation: 'use the potty' }, 'This story is about what happens when I use the potty.'],
  [{ situation: 'first job interview' }, 'This story is about my first job interview.'],
  [{ situation: 'haircut', place: 'Park Road Dental' }, 'I will go to Park Road Dental.'],
  [{ situation: 'interview', steps: ['shake hands'] }, 'I shake hands.'],
  [{ situation: 'school', steps: ['go by bus'] }, 'I go by bus.'],
  [{ situation: 'Diwali' }, 'This is what my story is about: Diwali.'],
  [{ situation: 'how to share' }, 'This story is about how to share.'],
  [{ situation: 'visit to the zoo' }, 'This story is about a visit to the zoo.'],
  [{ situation: 'moving house' }, 'This story is about moving house.'],
  [{ situation: 'grandpas funeral' }, "This story is about Grandpa's funeral."],
  [{ place: 'kitchen table' }, 'I will be at the kitchen table.'],
  [{ place: 'funeral home' }, 'This is where I will be: Funeral home.'],
  [{ place: 'cvs' }, 'This is where I will be: CVS.'],
  [{ place: 'doctors office' }, "I will be at the doctor's office."],
  [{ place: 'bathroom' }, 'I will be in the bathroom.'],
  [{ people: ['mom and dr. lee'] }, 'Mom and Dr. Lee will be there.'],
  [{ people: ['me and my mom', 'nurse'] }, 'My mom, the nurse and I will be there.'],
  [{ people: ['his sister', 'grandpa joe'] }, 'My sister and Grandpa Joe will be there.'],
  [{ people: ['oliver', 'dog walker'] }, 'Oliver and the dog walker will be there.'],
  [{ people: ['sam'], steps: ['play with sam'] }, 'I play with Sam.'],
  [{ people: ['rose'], steps: ['smell a rose'] }, 'I smell a rose.'],
  [{ steps: ['shoes off', 'wait'] }, 'Here is the first step: shoes off.'],
  [{ steps: ['clip nails'] }, 'Here is one step: clip nails.'],
  [{ steps: ['pajamas and brush teeth'] }, 'Here is one step: pajamas and brush teeth.'],
  [{ steps: ['circle time'] }, 'It is circle time.'],
  [{ steps: ['mom and dad leave on friday'] }, 'Mom and Dad leave on Friday.'],
  [{ steps: ['the dentist polishes my teeth'] }, 'The dentist polishes my teeth.'],
  [{ steps: ['Dr. Wu glues on the brackets'] }, 'Dr. Wu glues on the brackets.'],
  [{ steps: ['drive there'] }, 'We drive there.'],
  [{ steps: ['be brave'] }, 'I can be brave.'],
  [{ steps: ['sit in the big chair'] }, 'I sit in the big chair.'],
  [{ steps: ['I sit in the big chair', 'I wait'] }, 'First, I sit in the big chair.'],
  [{ steps: ['sit', '', 'dentist counts teeth'] }, 'Next, the dentist counts my teeth.'],
  [{ steps: ['Sticker!'] }, 'It is time for a sticker.'],
  [{ steps: ['you put on your coat'] }, 'I put on my coat.'],
  [{ steps: ['I must sit still'] }, 'I will try to sit still.'],
  [{ steps: ['never run'] }, 'I will try not to run.'],
  [{ hard: 'she hates the noise' }, 'She hates the noise.'],
  [{ hard: 'scared of needles' }, 'I may feel scared of needles.'],
  [{ hard: 'gets angry and hides' }, 'I get angry and hide.'],
  [{ hard: 'when the door closes' }, 'It may feel hard when the door closes.'],
  [{ hard: 'she hates the noise, Waiting' }, 'Waiting may feel hard.'],
  [{ hard: HARD_SUGGESTIONS.join(', ') }, 'Loud noises, bright lights and waiting may feel hard.'],
  [{ hard: HARD_SUGGESTIONS.join(', ') }, 'Being touched, new people and crowds may feel hard.'],
  [{ hard: 'bright lights and crowds' }, 'Bright lights and crowds may feel hard.'],
  [{ hard: 'change in routine' }, 'Change in routine may feel hard.'],
  [{ helps: '5 minute warning' }, 'A 5 minute warning can help.'],
  [{ helps: 'holding dads hand' }, "Holding Dad's hand can help."],
  [{ helps: 'headphones' }, 'Headphones can help.'],
  [{ helps: 'count to ten, look away' }, 'I can count to ten and look away.'],
  [{ helps: HELP_SUGGESTIONS.join(', ') }, 'A favorite toy, counting to ten and a timer can help.'],
  [{ helps: HELP_SUGGESTIONS.toReversed().join(', ') }, 'Taking a break, deep breaths and headphones can help.'],
])('turns %j into %j', (answers, expected) => {
  expect(listSentences(answers)).toContain(expected);
});

test('states the purpose of the story before a situation that is a sentence', () => {
  expect(listSentences({ situation: 'I am getting braces' }).slice(0, 3)).toEqual([
    'This is my story.',
    'It helps me know what to expect.',
    'I am getting braces.',
  ]);
});

test.each(['n/a', 'nothing really', 'not sure yet'])('treats %j as a blank answer', (helps) => {
  expect(listSentences({ helps })).toEqual(listSentences({}));
});

test('raises no tip in its own sentences', () => {
  expect(listSentences({}).flatMap(checkSentence)).toEqual([]);
});

test('passes validateDraft when masking has lengthened every step', () => {
  const steps = Array.from({ length: STORY_LIMITS.stepCount }, () => maskReaderName('J,'.repeat(100), 'J'));
  const longAnswer = maskReaderName('J,'.repeat(200), 'J');

  const outline = createOutline({ situation: 'dentist', steps, hard: longAnswer, helps: longAnswer });

  expect(validateDraft(outline).isValid).toBe(true);
});

const PHRASES = [
  'I must sit ',
  'never ',
  'Mustn’t ',
  'I should wait. ',
  'I can ask ',
  'Stop. ',
  'zebra ',
  'zebra, ',
  'J ',
  'mom and ',
  'when ',
  '"',
  '\n',
  '字',
  '😀',
  ' ',
];

/** Masked answers. Each repeats a few phrases, so that it can consist of commands or placeholders alone. */
function createTextArbitrary(maxLength: number, repeatCount: number): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...PHRASES), { maxLength: 4 })
    .map((phrases) => phrases.join('').repeat(repeatCount).slice(0, maxLength))
    .map((text) => maskReaderName(removeUnstorableCharacters(text), 'J'));
}

function countZebras(text: string): number {
  return text.match(/zebra/gi)?.length ?? 0;
}

describe.each([
  { label: 'blank', repeatCount: 0 },
  { label: 'short', repeatCount: 1 },
  { label: 'the longest', repeatCount: 400 },
])('for $label answers', ({ repeatCount }) => {
  const parameters = { seed: 1, numRuns: 60 };
  const answersArbitrary = fc.record({
    situation: createTextArbitrary(STORY_LIMITS.situationLength - 4, repeatCount).map((text) => `Zoo ${text}`),
    place: createTextArbitrary(STORY_LIMITS.placeLength, repeatCount),
    people: fc.array(createTextArbitrary(STORY_LIMITS.personLength, repeatCount), {
      maxLength: STORY_LIMITS.personCount,
    }),
    steps: fc.array(createTextArbitrary(STORY_LIMITS.stepLength, repeatCount), { maxLength: STORY_LIMITS.stepCount }),
    hard: createTextArbitrary(STORY_LIMITS.longAnswerLength, repeatCount),
    helps: createTextArbitrary(STORY_LIMITS.longAnswerLength, repeatCount),
  });

  test('passes validateDraft', async () => {
    await fc.assert(
      fc.property(answersArbitrary, (answers) => {
        const outline = createOutline(answers);

        expect(validateDraft(outline)).toEqual({ isValid: true, draft: outline });
      }),
      parameters,
    );
  });

  test('has a ratio of at least 2', async () => {
    await fc.assert(
      fc.property(answersArbitrary, (answers) => {
        expect(getPagesRatio(createOutline(answers).pages).ratio).toBeGreaterThanOrEqual(2);
      }),
      parameters,
    );
  });

  test('keeps every occurrence of a content word', async () => {
    await fc.assert(
      fc.property(answersArbitrary, (answers) => {
        expect(countZebras(listSentences(answers).join(''))).toBe(countZebras(JSON.stringify(answers)));
      }),
      parameters,
    );
  });
});
