import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './bottom-sheet.tsx';
import { ConfirmationContent } from './confirmation-content.tsx';
import type { IconSource } from './icon.tsx';
import { ListItem } from './list-item.tsx';
import type { ColorToken } from './theme.ts';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  color?: ColorToken;
  isSelected?: boolean;
  /** Asked in the same sheet before `onPress` runs. */
  confirmation?: { title: string; message: string; confirmLabel: string };
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** `false` entries are skipped. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions or options. Choosing one closes it. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  const [unconfirmedItem, setUnconfirmedItem] = useState<MenuItem | null>(null);

  function runItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  if (unconfirmedItem?.confirmation) {
    return (
      <BottomSheet title={unconfirmedItem.confirmation.title} onClose={onClose}>
        <ConfirmationContent
          {...unconfirmedItem.confirmation}
          onConfirm={() => runItem(unconfirmedItem)}
          onCancel={onClose}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {compact(items).map((item) => (
          <ListItem
            key={item.title}
            {...item}
            onPress={() => (item.confirmation ? setUnconfirmedItem(item) : runItem(item))}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
