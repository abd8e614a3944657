import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import type { IconSource } from './icon.tsx';
import { IconButton } from './icon-button.tsx';
import { MenuSheet, type MenuItem } from './menu-sheet.tsx';

interface MenuButtonProps {
  label: string;
  title: string;
  icon?: IconSource;
  items: (MenuItem | false)[];
}

export function MenuButton({ label, title, icon = Ellipsis, items }: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
