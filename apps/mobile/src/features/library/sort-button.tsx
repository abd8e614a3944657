import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { MenuButton } from '../../components/menu-button.tsx';

const SORT_OPTIONS = [
  { librarySortOrder: 'edited', title: 'Last edited' },
  { librarySortOrder: 'read', title: 'Last read' },
  { librarySortOrder: 'title', title: 'Title' },
] as const;

export const SortButton = observer(function SortButton(): ReactNode {
  const { settings } = useAppContext().stores;
  const items = SORT_OPTIONS.map(({ librarySortOrder, title }) => ({
    title,
    isSelected: librarySortOrder === settings.get().librarySortOrder,
    onPress: () => settings.update({ librarySortOrder }),
  }));
  return <MenuButton label="Sort stories" title="Sort by" icon={ArrowDownUp} items={items} />;
});
