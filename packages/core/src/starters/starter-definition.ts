import type { AgeBand } from '../story/answers-schema.ts';
import type { Activity, SentenceType, Tint } from '../story/page-schema.ts';

interface StarterPage {
  symbolIds: string[];
  tint: Tint;
  sentences: [type: SentenceType, text: string][];
}

export interface StarterDefinition {
  /** Never changes: readings, reminders and copies refer to it. */
  id: string;
  title: string;
  situation: string;
  ageBand: AgeBand;
  /** What people type for this situation. `TermIndex` describes how a keyword matches. */
  keywords: string[];
  /** The first page's picture is the cover. */
  pages: StarterPage[];
  activity: Activity;
}
