import type { Member } from '@social-story/core/api/editions.ts';
import type { ReactNode } from 'react';
import { changeMemberRole, removeMember } from '../../api/editions.ts';
import { useAppContext } from '../../app-context.ts';
import type { MenuItem } from '../../components/menu-sheet.tsx';
import { SelectItem } from '../../components/select-item.tsx';
import { MemberAvatar } from './member-avatar.tsx';
import { MEMBER_ROLES, ROLE_LABELS } from './member-roles.ts';
import { useEditionChange } from './use-edition.ts';

export function MemberItem({ storyId, member }: { storyId: string; member: Member }): ReactNode {
  const { api } = useAppContext();
  const change = useEditionChange(storyId);
  const name = member.label || 'Member';
  const menuItems: MenuItem[] = [
    ...MEMBER_ROLES.map((role) => ({
      ...ROLE_LABELS[role],
      isSelected: role === member.role,
      onPress: () => change.mutate(() => changeMemberRole(api, storyId, member.id, role)),
    })),
    {
      title: 'Remove from story',
      color: 'danger',
      confirmation: {
        title: `Remove ${name}?`,
        message: 'The story leaves their devices when they next sync.',
        confirmLabel: 'Remove',
      },
      onPress: () => change.mutate(() => removeMember(api, storyId, member.id)),
    },
  ];
  return (
    <SelectItem
      title={name}
      value={ROLE_LABELS[member.role].title}
      leading={<MemberAvatar label={member.label} background={member.role === 'editor' ? 'tintPeach' : 'tintLilac'} />}
      isDisabled={change.isPending}
      items={menuItems}
    />
  );
}
