import type { Activity, Narration, PageImage } from '../story/page-schema.ts';
import { listActivities, listReadablePages, listSentenceTexts, type PageActivity } from '../story/story-content.ts';
import type { Story } from '../story/story-schema.ts';
import { DEFAULT_ACTIVITY_PROMPTS } from './change-activity-type.ts';

/** One screen of the Reader: a page, or an activity if `activity` is set. */
export interface ReaderStep {
  lines: string[];
  image: PageImage | null;
  narration: Narration | null;
  activity: Activity | null;
  /** Pages and activities are numbered separately, from 1. */
  position: { number: number; count: number };
}

const QUESTION_IMAGE: PageImage = { source: 'symbol', symbolIds: ['light-bulb'], tint: 'lilac' };
const FIND_IMAGE: PageImage = { source: 'symbol', symbolIds: ['magnifying-glass-tilted-left'], tint: 'butter' };

function getActivityImage({ page, activity }: PageActivity): PageImage | null {
  switch (activity.type) {
    case 'question':
      return QUESTION_IMAGE;
    case 'find':
      return page.image ?? FIND_IMAGE;
    case 'breath':
      return null;
  }
}

/** The pages, then the activities. Empty if the story has no readable page. */
export function listReaderSteps(story: Story): ReaderStep[] {
  const pages = listReadablePages(story);
  if (pages.length === 0) {
    return [];
  }
  const pageSteps = pages.map((page, pageIndex) => ({
    lines: listSentenceTexts(page),
    image: page.image,
    narration: page.narration,
    activity: null,
    position: { number: pageIndex + 1, count: pages.length },
  }));
  const activities = listActivities(story);
  const activitySteps = activities.map(({ page, activity }, activityIndex) => ({
    lines: [activity.prompt.trim() || DEFAULT_ACTIVITY_PROMPTS[activity.type]],
    image: getActivityImage({ page, activity }),
    narration: null,
    activity,
    position: { number: activityIndex + 1, count: activities.length },
  }));
  return [...pageSteps, ...activitySteps];
}
