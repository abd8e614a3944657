import { memoize } from 'es-toolkit';
import { classifySentence } from '../sentences/classify-sentence.ts';
import { distributeSentences } from '../sentences/distribute-sentences.ts';
import { getPagesRatio } from '../sentences/sentence-ratio.ts';
import { wrapSentence } from '../sentences/wrap-sentence.ts';
import { createTitle } from './create-title.ts';
import { DRAFT_LIMITS, type Draft, type DraftAnswers } from './draft-schema.ts';
import { capitalizeNames, describePeople } from './outline/describe-people.ts';
import { describePlace } from './outline/describe-place.ts';
import { describeSteps } from './outline/describe-steps.ts';
import { quoteAnswers } from './outline/quote-answers.ts';
import { describeHardParts, describeHelps, describeSituation } from './outline/sentence-frames.ts';
import { tidyFragment } from './outline/tidy-fragment.ts';
import { validateDraft } from './validate-draft.ts';

type Pages = string[][];

// The fixed sentences hold for any situation, so the outline invents no fact.
const DEFAULT_STEPS = [
  ['Things happen one step at a time.'],
  ['Some parts may be new to me.', 'It is okay to ask questions.'],
];
const DEFAULT_HARD_PART = 'Some parts may feel easy, and some may feel hard.';
const ACCEPTANCE = 'All of my feelings are okay.';
const DEFAULT_HELP = 'If something feels hard, I can ask for help.';
const ENDING = ['It is okay to take my time.', 'I can be proud of trying.'];
/** Added one at a time while the ratio is too low. */
const BALANCING_SENTENCES = [
  'Learning something new takes time.',
  'Everyone needs help sometimes.',
  'It is okay to make mistakes.',
  'Some days may feel easier than others.',
  'Many people find some things hard.',
  'Small steps matter too.',
];

function describeAnswers({
  situation,
  place = '',
  people = [],
  steps = [],
  hard = '',
  helps = '',
}: DraftAnswers): Pages {
  const hardParts = describeHardParts(hard);
  const helpSentences = describeHelps(helps);
  const opening = [describeSituation(situation), [...describePlace(place), ...describePeople(people)]].filter(
    (sentences) => sentences.length > 0,
  );
  const stepSections = describeSteps(capitalizeNames(steps, people));
  const closing = [
    [...(hardParts.length > 0 ? hardParts : [DEFAULT_HARD_PART]), ACCEPTANCE],
    helpSentences.length > 1 || /\bask/i.test(helps) ? helpSentences : [...helpSentences, DEFAULT_HELP],
  ];
  const missingPageCount = DRAFT_LIMITS.minPageCount - [...opening, ...stepSections, ...closing, ENDING].length;
  return [...opening, ...DEFAULT_STEPS.slice(0, Math.max(0, missingPageCount)), ...stepSections, ...closing];
}

function splitIntoPages(sentences: string[]): Pages {
  return distributeSentences(sentences, DRAFT_LIMITS.sentencesPerPage);
}

/** Gives each section its own pages, and shares pages only as far as the page limit requires. */
function paginateSections(sections: Pages): Pages {
  const pages = sections.flatMap(splitIntoPages);
  while (pages.length > DRAFT_LIMITS.maxPageCount) {
    const pairSizes = pages.slice(1).map((page, index) => page.length + (pages[index]?.length ?? 0));
    const smallestPairSize = Math.min(...pairSizes);
    if (smallestPairSize > DRAFT_LIMITS.sentencesPerPage) {
      return splitIntoPages(pages.flat());
    }
    const pageIndex = pairSizes.indexOf(smallestPairSize);
    pages.splice(pageIndex, 2, pages.slice(pageIndex, pageIndex + 2).flat());
  }
  return pages;
}

function createPages(answers: DraftAnswers): Draft['pages'] {
  // Each balancing attempt tags the same sentences again.
  const getSentenceType = memoize(classifySentence);
  function tagPages(pages: Pages): Draft['pages'] {
    return pages.map((sentences) => ({ sentences: sentences.map((text) => ({ text, type: getSentenceType(text) })) }));
  }

  const sections = describeAnswers(answers).map((sentences) => sentences.flatMap(wrapSentence));
  for (let balancingCount = 0; balancingCount <= BALANCING_SENTENCES.length; balancingCount++) {
    const pages = tagPages(paginateSections([...sections, BALANCING_SENTENCES.slice(0, balancingCount), ENDING]));
    if (validateDraft({ pages }).isValid && getPagesRatio(pages).isBalanced) {
      return pages;
    }
  }
  // The answers have more sentences, or more directives, than a draft may hold.
  const quotations = quoteAnswers(answers).map((quotation) => [quotation]);
  return tagPages(
    paginateSections([...quotations, ...DEFAULT_STEPS, [ACCEPTANCE], ...ENDING.map((sentence) => [sentence])]),
  );
}

/** Builds a story from the answers alone. For any valid `answers` it passes `validateDraft` and omits no answer. */
export function createOutline(answers: DraftAnswers): Draft & { title: string } {
  return {
    title: createTitle(tidyFragment(answers.situation)),
    pages: createPages(answers),
  };
}
