import type { PictureRequest } from '@social-story/core/api/generation.ts';
import type { DraftRequest } from '@social-story/core/drafts/draft-schema.ts';

export interface DraftWriter {
  /** The caller validates the output. */
  writeDraft(request: DraftRequest, signal: AbortSignal): Promise<unknown>;
}

export interface PictureMaker {
  /** Returns an encoded image of any size. The caller validates and re-encodes it. */
  makePicture(request: PictureRequest, signal: AbortSignal): Promise<Uint8Array>;
}
