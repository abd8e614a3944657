import type { ImageFile } from '@social-story/core/story/page-schema.ts';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { SwitchItem } from '../../components/switch-item.tsx';
import type { PhotoTarget } from '../../storage/pending-picture-store.ts';
import { usePhotoPicker } from './use-photo-picker.tsx';

const PHOTO_SOURCES = [
  { source: 'library', label: 'Choose a photo', icon: Images },
  { source: 'camera', label: 'Take a photo', icon: Camera },
] as const;

interface PhotoButtonsProps {
  target: PhotoTarget;
  onPicked: (file: ImageFile) => void;
}

export function PhotoButtons({ target, onPicked }: PhotoButtonsProps): ReactNode {
  const { openPicker, activeSource, failureBanner } = usePhotoPicker(target, onPicked);
  // The crop is always square on iOS, which would cut off a standing person who is about to be traced.
  const [allowsCropping, setAllowsCropping] = useState(target.purpose === 'page');
  return (
    <Column gap="sm">
      {failureBanner}
      {PHOTO_SOURCES.map(({ source, label, icon }) => (
        <Button
          key={source}
          label={label}
          icon={icon}
          variant="tonal"
          isLoading={source === activeSource}
          onPress={() => openPicker({ source, allowsCropping })}
        />
      ))}
      <ListSection>
        <SwitchItem label="Crop the photo first" value={allowsCropping} onChange={setAllowsCropping} />
      </ListSection>
    </Column>
  );
}
