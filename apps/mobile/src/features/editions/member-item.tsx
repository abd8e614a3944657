import type { Member } from '@social-story/core/api/editions.ts';
import { useState, type ReactNode } from 'react';
import { changeMemberRole, removeMember } from '../../api/editions.ts';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { MenuSheet, type MenuItem } from '../../components/menu-sheet.tsx';
import { MemberAvatar } from './member-avatar.tsx';
import { MEMBER_ROLES, ROLE_LABELS } from './member-roles.ts';
import { useEditionChange } from './use-edition.ts';

export function MemberItem({ storyId, member }: { storyId: string; member: Member }): ReactNode {
  const { api } = useAppContext();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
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
    <>
      <ListItem
        title={name}
        value={ROLE_LABELS[member.role].title}
        leading={
          <MemberAvatar label={member.label} background={member.role === 'editor' ? 'tintPeach' : 'tintLilac'} />
        }
        hasChevron
        isDisabled={change.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <MenuSheet title={name} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
