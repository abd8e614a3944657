import { FEELINGS_VOCABULARY } from './feelings.ts';
import { FOOD_VOCABULARY } from './food.ts';
import { HEALTH_VOCABULARY } from './health.ts';
import { HOME_VOCABULARY } from './home.ts';
import { HYGIENE_VOCABULARY } from './hygiene.ts';
import { PEOPLE_VOCABULARY } from './people.ts';
import { PLACES_VOCABULARY } from './places.ts';
import { PLAY_VOCABULARY } from './play.ts';
import { SCHOOL_VOCABULARY } from './school.ts';
import { TIME_VOCABULARY } from './time.ts';
import { TRANSPORT_VOCABULARY } from './transport.ts';
import { TERM_KINDS, type TermKind } from './vocabulary.ts';

interface VocabularyEntry {
  symbolIds: string[];
  terms: string[];
  kind: TermKind;
}

const VOCABULARIES = [
  FEELINGS_VOCABULARY,
  FOOD_VOCABULARY,
  HEALTH_VOCABULARY,
  HOME_VOCABULARY,
  HYGIENE_VOCABULARY,
  PEOPLE_VOCABULARY,
  PLACES_VOCABULARY,
  PLAY_VOCABULARY,
  SCHOOL_VOCABULARY,
  TIME_VOCABULARY,
  TRANSPORT_VOCABULARY,
];

export function listVocabularyEntries(): VocabularyEntry[] {
  return TERM_KINDS.flatMap((kind) =>
    VOCABULARIES.flatMap((vocabulary) => Object.entries(vocabulary[kind] ?? {})).map(([symbolIds, terms]) => ({
      symbolIds: symbolIds.split(' '),
      terms: terms.split(', '),
      kind,
    })),
  );
}
