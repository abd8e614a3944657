import type { ManifestEntry, PullResult } from '@social-story/core/api/sync.ts';
import { findSentence } from '@social-story/core/story/edit-sentences.ts';
import { listOrdinaryPages } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { mergeStory } from '@social-story/core/sync/merge-story.ts';
import { isEqual } from 'es-toolkit';
import { hasUnsentEdits, type LinkedRecord, type StoryRecord } from '../storage/story-record.ts';
import type { SyncRun } from './sync-run.ts';

type FoundResult = Extract<PullResult, { status: 'found' }>;

function mergeRecord(run: SyncRun, { local, sync }: StoryRecord, result: FoundResult): Story {
  const base = result.isBaseVersionKnown && sync ? sync.base : null;
  const merged = mergeStory(base, local, result.story, run.dependencies.services);
  if (sync === null || sync.role === 'owner') {
    return merged;
  }
  // Only the owner can change the answers.
  return { ...merged, answers: result.story.answers };
}

/** A viewer cannot push, so after a server restore it keeps its later document until the server's changes again. */
function chooseViewerDocument(record: StoryRecord | undefined, { story, isBaseVersionKnown }: FoundResult): Story {
  const base = record?.sync?.base;
  return base && !isBaseVersionKnown && Date.parse(base.updatedAt) > Date.parse(story.updatedAt) ? base : story;
}

function changesTypedSentence({ stores }: SyncRun, local: Story, merged: Story): boolean {
  const { typedSentence } = stores.sync;
  if (typedSentence?.storyId !== local.id || !stores.deviceStatus.isForeground) {
    return false;
  }
  const sentence = findSentence(local, typedSentence);
  const mergedSentence = findSentence({ ...merged, pages: listOrdinaryPages(merged) }, typedSentence);
  return sentence !== undefined && sentence.text !== mergedSentence?.text;
}

/** Synchronous, so that no edit can come between reading `local` and replacing it. */
export function mergePulledStory(run: SyncRun, entry: ManifestEntry, result: FoundResult): void {
  const { storyId, role, version, story: remote } = result;
  const record = run.stores.stories.findRecordIncludingHidden(storyId);
  const isMerged = record !== undefined && role !== 'viewer';
  const local = isMerged ? mergeRecord(run, record, result) : chooseViewerDocument(record, result);
  if (isMerged && changesTypedSentence(run, record.local, local)) {
    run.postponedStoryIds.add(storyId);
    return;
  }
  const pulledRecord: LinkedRecord = {
    ...record,
    local,
    sync: {
      accountId: run.accountId,
      role,
      // With nothing to push, one shared object halves the memory and makes later comparisons immediate.
      base: isMerged && !isEqual(local, remote) ? remote : local,
      baseVersion: version,
      pendingPush: null,
      isShared: entry.isShared,
      isMediaMissing: entry.missingFileNames.length > 0,
    },
  };
  run.stores.stories.replaceRecord(pulledRecord);
  if (record && !isMerged && hasUnsentEdits(record)) {
    run.addNotice(pulledRecord, 'editsRejected');
  }
}
