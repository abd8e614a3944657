import { writerSchema, type Writer } from '@social-story/core/story/story-schema.ts';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { MenuSheet } from '../../components/menu-sheet.tsx';
import { getUnavailableReason, WRITERS } from '../new-story/writers.ts';

function getWriterTitle(writer: Writer | null): string {
  return writer ? WRITERS[writer].title : 'Ask each time';
}

export const DefaultWriterItem = observer(function DefaultWriterItem(): ReactNode {
  const app = useAppContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { defaultWriter } = app.stores.settings.get();
  const availableWriters = writerSchema.options.filter((writer) => getUnavailableReason(app, writer) === null);
  const items = [null, ...availableWriters].map((writer) => ({
    title: getWriterTitle(writer),
    isSelected: writer === defaultWriter,
    onPress: () => app.stores.settings.update({ defaultWriter: writer }),
  }));
  return (
    <>
      <ListItem
        title="Default writer"
        value={getWriterTitle(defaultWriter)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MenuSheet title="Default writer" items={items} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
