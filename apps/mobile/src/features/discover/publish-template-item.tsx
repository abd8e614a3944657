// SLOT
import type { ReactNode } from 'react';
import type { Story } from '@social-story/core/story/story-schema.ts';

export function PublishTemplateItem(_props: { story: Story }): ReactNode {
  return null;
}
