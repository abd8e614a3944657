import type { Story } from '@social-story/core/story/story-schema.ts';
import type { MenuItem } from '../../components/menu-sheet.tsx';

export function getLeaveConfirmation(story: Story): NonNullable<MenuItem['confirmation']> {
  return {
    title: `Leave “${story.title}”?`,
    message:
      "It is removed from your devices, with any changes that haven't synced. To get it back, you need a new invitation.",
    confirmLabel: 'Leave story',
  };
}
