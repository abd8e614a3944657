import { classifySentence } from '../sentences/classify-sentence.ts';
import { wrapSentence } from '../sentences/wrap-sentence.ts';
import { createTitle } from './create-title.ts';
import type { Draft, DraftAnswers } from './draft-schema.ts';

export function createOutline(answers: DraftAnswers): Draft & { title: string } {
  const { situation, place, people = [], steps = [], hard, helps } = answers;
  const pages = [
    [
      `This story is about ${situation}.`,
      place && `The place is ${place}.`,
      people.length > 0 && `${people.join(' and ')} will be there.`,
    ],
    ...(steps.length < 2 ? [['Things happen one step at a time.'], ['Some things may be new to me.']] : []),
    ...steps.map((step) => [step]),
    [hard ? `This may feel hard: ${hard}.` : 'Some parts may feel hard.'],
    [helps ? `This can help me: ${helps}.` : 'I can ask for help.'],
    ['It is okay to take my time.'],
  ];
  return {
    title: createTitle(situation),
    pages: pages.map((texts) => ({
      sentences: texts
        .flatMap((text) => (text ? wrapSentence(text) : []))
        .map((text) => ({ text, type: classifySentence(text) })),
    })),
  };
}
