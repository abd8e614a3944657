import { createOutline } from '@social-story/core/drafts/create-outline.ts';
import type { DraftRequest } from '@social-story/core/drafts/draft-schema.ts';
import type { DraftWriter } from '@social-story/server/modules/generation/providers.ts';

export class FakeDraftWriter implements DraftWriter {
  async writeDraft({ answers }: DraftRequest): Promise<unknown> {
    return createOutline(answers);
  }
}
