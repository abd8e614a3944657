import { getMediaFileName, type MediaKind } from '@social-story/core/story/media-files.ts';
import type { ReactNode } from 'react';
import { ChoiceTile } from '../../components/choice-tile.tsx';
import { Column } from '../../components/column.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { MediaImage } from '../../components/media-image.tsx';
import { TileGrid } from '../../components/tile-grid.tsx';

interface PictureFileSectionProps {
  title: string;
  storyId: string;
  kind: MediaKind;
  files: { id: string; pageNumber: number }[];
  onSelect: (fileId: string) => void;
}

export function PictureFileSection({ title, storyId, kind, files, onSelect }: PictureFileSectionProps): ReactNode {
  if (files.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <FieldLabel label={title} />
      <TileGrid minTileWidth={76}>
        {files.map(({ id, pageNumber }) => (
          <ChoiceTile
            key={id}
            role="button"
            label={`Page ${pageNumber}`}
            accessibilityLabel={`${title}, page ${pageNumber}`}
            onPress={() => onSelect(id)}
          >
            <MediaImage storyId={storyId} fileName={getMediaFileName(kind, id)} />
          </ChoiceTile>
        ))}
      </TileGrid>
    </Column>
  );
}
