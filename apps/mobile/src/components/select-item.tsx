import { useState, type ReactNode } from 'react';
import { ListItem } from './list-item.tsx';
import { MenuSheet, type MenuItem } from './menu-sheet.tsx';

interface SelectItemProps {
  title: string;
  subtitle?: string;
  value: string | undefined;
  leading?: ReactNode;
  isDisabled?: boolean;
  items: MenuItem[];
}

/** A row that shows `value` and opens a sheet of `items` to change it. */
export function SelectItem({ items, ...itemProps }: SelectItemProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListItem {...itemProps} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={itemProps.title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
