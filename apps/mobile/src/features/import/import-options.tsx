import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { PickFileItem } from './pick-file-item.tsx';

export function ImportOptions(): ReactNode {
  const router = useRouter();
  return (
    <ListSection>
      <ListItem
        title="Paste text"
        subtitle="From a document, a PDF or a message"
        icon={ClipboardPaste}
        hasChevron
        onPress={() => router.navigate('/import-text')}
      />
      <PickFileItem title="Choose a file" subtitle="A story file or a backup from this app" icon={FileDown} />
    </ListSection>
  );
}
