import { tintSchema, type SymbolImage } from '@social-story/core/story/page-schema.ts';
import { skinToneSchema, type SkinTone } from '@social-story/core/symbols/skin-tone.ts';
import type { SymbolCatalog } from '@social-story/core/symbols/symbol-catalog.ts';
import { uniq, upperFirst } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { Button } from '../../components/button.tsx';
import { ChoiceTile } from '../../components/choice-tile.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { SymbolIcon } from '../../components/symbol-icon.tsx';
import { TINT_COLOR_TOKENS } from '../../components/theme.ts';
import { TileGrid } from '../../components/tile-grid.tsx';
import { useColors } from '../../components/use-colors.ts';

const SKIN_TONE_LABELS: Record<SkinTone, string> = {
  default: 'Yellow',
  light: 'Light',
  'medium-light': 'Medium light',
  medium: 'Medium',
  'medium-dark': 'Medium dark',
  dark: 'Dark',
};

interface SymbolColorsSheetProps {
  catalog: SymbolCatalog;
  image: SymbolImage;
  onChange: (image: SymbolImage) => void;
  onClose: () => void;
}

export const SymbolColorsSheet = observer(function SymbolColorsSheet({
  catalog,
  image,
  onChange,
  onClose,
}: SymbolColorsSheetProps): ReactNode {
  const { settings } = useAppContext().stores;
  const colors = useColors();

  function selectSkinTone(skinTone: SkinTone): void {
    settings.update({ skinTone });
    onChange({
      ...image,
      symbolIds: uniq(image.symbolIds.map((symbolId) => catalog.applySkinTone(symbolId, skinTone))),
    });
  }

  return (
    <BottomSheet title="Colors" onClose={onClose}>
      <FieldLabel label="Background" />
      <TileGrid>
        {tintSchema.options.map((tint) => (
          <ChoiceTile
            key={tint}
            label={upperFirst(tint)}
            backgroundColor={colors[TINT_COLOR_TOKENS[tint]]}
            isSelected={tint === image.tint}
            onPress={() => onChange({ ...image, tint })}
          />
        ))}
      </TileGrid>
      <FieldLabel label="Skin tone" note="Saved for next time" />
      <TileGrid minTileWidth={51}>
        {skinToneSchema.options.map((skinTone) => (
          <ChoiceTile
            key={skinTone}
            label={SKIN_TONE_LABELS[skinTone]}
            accessibilityLabel={`${SKIN_TONE_LABELS[skinTone]} skin tone`}
            isSelected={skinTone === settings.get().skinTone}
            onPress={() => selectSkinTone(skinTone)}
          >
            <SymbolIcon symbolId={catalog.applySkinTone('child', skinTone)} size="80%" />
          </ChoiceTile>
        ))}
      </TileGrid>
      <Button label="Done" variant="tonal" onPress={onClose} />
    </BottomSheet>
  );
});
