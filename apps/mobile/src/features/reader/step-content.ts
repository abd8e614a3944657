import type { SessionStep } from './reader-session.ts';

const BREATH_LINES = {
  inhale: { instruction: 'I breathe in slowly.', motion: 'The circle gets bigger.' },
  exhale: { instruction: 'I breathe out slowly.', motion: 'The circle gets smaller.' },
};

export interface StepProgress {
  label: string;
  number: number;
  count: number;
}

function createProgress(noun: string, number: number, count: number): StepProgress {
  return { label: `${noun} ${number} of ${count}`, number, count };
}

export function getStepProgress({ activity, position, breathGuide }: SessionStep): StepProgress {
  if (breathGuide?.state) {
    return createProgress('Breath', breathGuide.state.breathNumber, breathGuide.breathCount);
  }
  return createProgress(activity ? 'Activity' : 'Page', position.number, position.count);
}

/** The lines to show. The instructions of a breath guide are English, so a story in another language keeps its prompt. */
export function listStepLines(step: SessionStep, language: string, isMotionReduced: boolean): string[] {
  const phase = step.breathGuide?.state?.phase;
  if (!phase || language !== 'en') {
    return step.lines;
  }
  const { instruction, motion } = BREATH_LINES[phase];
  return isMotionReduced ? [instruction] : [instruction, motion];
}
