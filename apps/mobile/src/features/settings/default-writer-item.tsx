import { writerSchema, type Writer } from '@social-story/core/story/story-schema.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { SelectItem } from '../../components/select-item.tsx';
import { getUnavailableReason, WRITERS } from '../new-story/writers.ts';

function getWriterTitle(writer: Writer | null): string {
  return writer ? WRITERS[writer].title : 'Ask each time';
}

export const DefaultWriterItem = observer(function DefaultWriterItem(): ReactNode {
  const app = useAppContext();
  const { defaultWriter } = app.stores.settings.get();
  const availableWriters = writerSchema.options.filter((writer) => getUnavailableReason(app, writer) === null);
  const items = [null, ...availableWriters].map((writer) => ({
    title: getWriterTitle(writer),
    isSelected: writer === defaultWriter,
    onPress: () => app.stores.settings.update({ defaultWriter: writer }),
  }));
  return <SelectItem title="Default writer" value={getWriterTitle(defaultWriter)} items={items} />;
});
