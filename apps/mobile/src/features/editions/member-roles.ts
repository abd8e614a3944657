import type { MemberRole } from '@social-story/core/api/editions.ts';

export const MEMBER_ROLES: MemberRole[] = ['viewer', 'editor'];

export const ROLE_LABELS: Record<MemberRole, { title: string; subtitle: string }> = {
  viewer: { title: 'Viewer', subtitle: 'Can read and print' },
  editor: { title: 'Editor', subtitle: 'Can also change words, pictures and narration' },
};
