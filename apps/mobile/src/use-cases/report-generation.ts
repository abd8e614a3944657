import type { ReportReason } from '@social-story/core/api/reports.ts';
import { findPage } from '@social-story/core/story/edit-pages.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { PageImage } from '@social-story/core/story/page-schema.ts';
import { maskReaderName } from '@social-story/core/story/reader-name.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { buildTemplateContent, joinTemplateText } from '@social-story/core/templates/template-content.ts';
import { sendGenerationReport } from '../api/reports.ts';
import type { Dependencies } from './dependencies.ts';

const IMAGE_DIMENSION = 1024;

/** What a report sends, apart from its reason. */
export interface ReportedContent {
  storyId: string;
  /** The story's text or the picture's prompt, with the reader's name masked. */
  text: string;
  /** Null for a draft. */
  image: Extract<PageImage, { source: 'generated' }> | null;
}

export function findReportedDraft(story: Story): ReportedContent | undefined {
  if (story.writer !== 'cloud' && story.writer !== 'device') {
    return undefined;
  }
  const text = joinTemplateText(buildTemplateContent(story, story.answers.readerName));
  return { storyId: story.id, text, image: null };
}

/** Undefined for a photo or a cutout, which is never sent. */
export function findReportedPicture(story: Story, pageId: string): ReportedContent | undefined {
  const image = findPage(story, pageId)?.image;
  if (image?.source !== 'generated') {
    return undefined;
  }
  return { storyId: story.id, text: maskReaderName(image.prompt, story.answers.readerName), image };
}

/** Undefined if sync has not downloaded the file yet. */
async function readImageBase64(
  { services, stores }: Dependencies,
  storyId: string,
  imageId: string,
): Promise<string | undefined> {
  const fileName = getMediaFileName('image', imageId);
  if (!(await stores.media.hasFile(storyId, fileName))) {
    return undefined;
  }
  return services.imageResizer.resizeToBase64Jpeg(stores.media.getPath(storyId, fileName), IMAGE_DIMENSION);
}

export async function reportGeneration(
  dependencies: Dependencies,
  { storyId, text, image }: ReportedContent,
  reason: ReportReason,
): Promise<void> {
  const imageBase64 = image ? await readImageBase64(dependencies, storyId, image.id) : undefined;
  await sendGenerationReport(dependencies.api, { kind: image ? 'picture' : 'draft', reason, text, imageBase64 });
}
