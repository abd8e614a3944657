import type { StarterDefinition } from './starter-definition.ts';
import { DENTIST_STARTER } from './stories/dentist.ts';
import { DOCTOR_STARTER } from './stories/doctor.ts';
import { INJECTION_STARTER } from './stories/injection.ts';

/** In display order. */
export const STARTER_DEFINITIONS: StarterDefinition[] = [DENTIST_STARTER, DOCTOR_STARTER, INJECTION_STARTER];
