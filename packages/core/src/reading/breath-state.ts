const PHASE_SECONDS = 4;
export const BREATH_SECONDS = 2 * PHASE_SECONDS;

export interface BreathState {
  /** From 1. */
  breathNumber: number;
  phase: 'inhale' | 'exhale';
  /** From 1 to PHASE_SECONDS. */
  phaseSecond: number;
  /** At the end of this second: 0 is fully exhaled and 1 is fully inhaled. */
  expansion: number;
}

/** The state during second `secondIndex` of a breath activity, counted from 0. */
export function getBreathState(secondIndex: number): BreathState {
  return {
    breathNumber: Math.floor(secondIndex / BREATH_SECONDS) + 1,
    phase: secondIndex % BREATH_SECONDS < PHASE_SECONDS ? 'inhale' : 'exhale',
    phaseSecond: (secondIndex % PHASE_SECONDS) + 1,
    expansion: (1 - Math.cos((Math.PI * (secondIndex + 1)) / PHASE_SECONDS)) / 2,
  };
}
