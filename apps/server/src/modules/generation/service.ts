import type { PictureRequest, PictureResponse } from '@social-story/core/api/generation.ts';
import type { Draft, DraftRequest } from '@social-story/core/drafts/draft-schema.ts';
import { validateDraft } from '@social-story/core/drafts/validate-draft.ts';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { signUrl, verifySignedUrl, type SignedQuery } from '../../security/signed-url.ts';
import { encodePicture } from './encode-picture.ts';
import { runGeneration } from './lifecycle.ts';
import { clearGenerationResult, findUnexpiredGeneration, type GenerationKey } from './queries.ts';

function requireStoredResult<Result>(result: Result | null): Result {
  if (result === null) {
    throw new ApiError('idempotency_key_reused', 'the result of this Idempotency-Key was deleted');
  }
  return result;
}

function parseDraft(output: unknown): Draft {
  const validation = validateDraft(output);
  if (!validation.isValid) {
    throw new Error(`output has ${validation.violations.length} violations of the draft rules`);
  }
  return validation.draft;
}

function getPicturePath(idempotencyKey: string): string {
  return `/generations/${encodeURIComponent(idempotencyKey)}/picture`;
}

export async function generateDraft(context: AppContext, key: GenerationKey, request: DraftRequest): Promise<Draft> {
  const { draftWriter } = context;
  if (!draftWriter) {
    throw new ApiError('feature_not_configured', 'the server has no text model; no credit used');
  }
  const { draft } = await runGeneration(context, {
    key,
    creditType: 'storyCredits',
    requestBody: request,
    timeoutMs: context.timeouts.draftMs,
    callProvider: async (signal) => ({
      draft: parseDraft(await draftWriter.writeDraft(request, signal)),
      picture: null,
    }),
  });
  return requireStoredResult(draft);
}

export async function generatePicture(
  context: AppContext,
  key: GenerationKey,
  request: PictureRequest,
): Promise<PictureResponse> {
  const { pictureMaker } = context;
  if (!pictureMaker) {
    throw new ApiError('feature_not_configured', 'the server has no image model; no credit used');
  }
  const { picture } = await runGeneration(context, {
    key,
    creditType: 'pictureCredits',
    requestBody: request,
    timeoutMs: context.timeouts.pictureMs,
    callProvider: async (signal) => ({
      draft: null,
      picture: await encodePicture(await pictureMaker.makePicture(request, signal)),
    }),
  });
  requireStoredResult(picture);
  return { imageUrl: signUrl(context, 'GET', getPicturePath(key.idempotencyKey), key.accountId) };
}

export async function readGeneratedPicture(
  context: AppContext,
  idempotencyKey: string,
  query: SignedQuery,
): Promise<Buffer> {
  const accountId = verifySignedUrl(context, 'GET', getPicturePath(idempotencyKey), query);
  const generation = await findUnexpiredGeneration(context.db, { accountId, idempotencyKey }, context.clock.now());
  if (!generation?.picture) {
    throw new ApiError('not_found', `key ${idempotencyKey} has no picture`);
  }
  return generation.picture;
}

export async function deleteGenerationResult(context: AppContext, key: GenerationKey): Promise<void> {
  await clearGenerationResult(context.db, key);
}
