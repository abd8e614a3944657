import { isEqual } from 'es-toolkit';
import { storyAnswersSchema } from '../story/answers-schema.ts';
import type { EditContext } from '../story/create-story.ts';
import { PAGE_CONTENT_FIELDS } from '../story/edit-pages.ts';
import { pageSchema, type Page } from '../story/page-schema.ts';
import { storySchema, type SceneElement, type Story } from '../story/story-schema.ts';
import { mergeFields } from './merge-fields.ts';
import { mergeLists, type ItemVersions } from './merge-lists.ts';

type MergeContext = Pick<EditContext, 'createUuid'>;

const STORY_FIELDS = storySchema.keyof().options;
const ANSWER_FIELDS = storyAnswersSchema.keyof().options;
const SCENE_ELEMENT_FIELDS = storySchema.shape.sceneElements.element.keyof().options;
const PAGE_FIELDS = pageSchema.keyof().options;

/** False on a tie, so the side that the server already has wins it. */
function isNewer(local: { updatedAt: string }, remote: { updatedAt: string }): boolean {
  return Date.parse(local.updatedAt) > Date.parse(remote.updatedAt);
}

function hasSameContent(left: Page, right: Page): boolean {
  return PAGE_CONTENT_FIELDS.every((fieldName) => isEqual(left[fieldName], right[fieldName]));
}

/** Returns the merged page, followed by a conflict copy if both sides changed a field differently. */
function mergePage({ base, local, remote }: ItemVersions<Page>, context: MergeContext): Page[] {
  if (isEqual(local, remote)) {
    return [local];
  }
  const [newer, older] = isNewer(local, remote) ? [local, remote] : [remote, local];
  const winner = mergeFields(base, newer, older, PAGE_FIELDS);
  // The copy has the one-sided changes too, so keeping either page loses none of them.
  const loser = mergeFields(base, older, newer, PAGE_FIELDS);
  if (hasSameContent(winner, loser)) {
    return [isEqual(winner, local) ? local : winner];
  }
  return [winner, { ...loser, id: context.createUuid(), conflictOfPageId: winner.id }];
}

/**
 * The three-way merge of a device's document and the server's. `base` is their common ancestor, or null if it is
 * unknown. A local page that the merge does not change keeps its identity.
 */
export function mergeStory(base: Story | null, local: Story, remote: Story, context: MergeContext): Story {
  const isLocalNewer = isNewer(local, remote);

  function mergePreferringNewer<Item>(versions: ItemVersions<Item>, fieldNames: (keyof Item)[]): Item {
    return isLocalNewer
      ? mergeFields(versions.base, versions.local, versions.remote, fieldNames)
      : mergeFields(versions.base, versions.remote, versions.local, fieldNames);
  }

  return {
    ...mergePreferringNewer({ base: base ?? undefined, local, remote }, STORY_FIELDS),
    ownerId: remote.ownerId,
    answers: mergePreferringNewer({ base: base?.answers, local: local.answers, remote: remote.answers }, ANSWER_FIELDS),
    sceneElements: mergeLists<SceneElement>(
      { base: base?.sceneElements, local: local.sceneElements, remote: remote.sceneElements, isLocalNewer },
      (versions) => [mergePreferringNewer(versions, SCENE_ELEMENT_FIELDS)],
    ),
    pages: mergeLists({ base: base?.pages, local: local.pages, remote: remote.pages, isLocalNewer }, (versions) =>
      mergePage(versions, context),
    ),
  };
}
