import type { GenerationReport, ReportReason } from '@social-story/core/api/reports.ts';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { encodePicture } from '../generation/encode-picture.ts';
import { lockTemplate, updateTemplateState } from '../templates/queries.ts';
import { countUnresolvedReports, insertGenerationReport, insertTemplateReport } from './queries.ts';

const REPORT_COUNT_TO_HIDE = 3;

export async function reportTemplate(
  { pool, clock, rateLimiter }: AppContext,
  reporterId: string,
  templateId: string,
  reason: ReportReason,
): Promise<void> {
  await rateLimiter.consumePoint('reports', reporterId);
  await runTransaction(pool, async (transaction) => {
    const template = await lockTemplate(transaction, templateId);
    if (template?.publicationState !== 'published') {
      throw new ApiError('not_found', `templateId ${templateId} not found`);
    }
    if (template.authorId === reporterId) {
      throw new ApiError('forbidden', 'an account cannot report its own template');
    }
    await insertTemplateReport(transaction, {
      templateId,
      reporterId,
      reason,
      content: template.content,
      createdAt: clock.now(),
    });
    const reportCount = await countUnresolvedReports(transaction, templateId);
    if (template.moderationState === 'allowed' && reportCount >= REPORT_COUNT_TO_HIDE) {
      await updateTemplateState(transaction, templateId, { moderationState: 'hidden' });
    }
  });
}

/** Re-encoded, so that a moderator never opens a file that a user crafted. */
async function decodeReportedPicture(imageBase64: string): Promise<Buffer> {
  try {
    return await encodePicture(Buffer.from(imageBase64, 'base64'));
  } catch (error) {
    throw new ApiError('unsupported_media', 'imageBase64 is not a PNG, JPEG or WebP image', { cause: error });
  }
}

export async function reportGeneration(
  { db, clock, rateLimiter }: AppContext,
  reporterId: string,
  { imageBase64, ...report }: GenerationReport,
): Promise<void> {
  await rateLimiter.consumePoint('reports', reporterId);
  const picture = imageBase64 === undefined ? null : await decodeReportedPicture(imageBase64);
  await insertGenerationReport(db, { ...report, reporterId, picture, createdAt: clock.now() });
}
