import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Chip } from '../../components/chip.tsx';
import { Column } from '../../components/column.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { RADII } from '../../components/theme.ts';
import { ColorsContext, useColors } from '../../components/use-colors.ts';
import { READER_FONT_SIZES, readerPaletteSchema } from '../../storage/reader-settings.ts';
import { READER_PALETTES } from './reader-palettes.ts';
import { ReaderPreview } from './reader-preview.tsx';

const FONT_SIZE_OPTIONS = READER_FONT_SIZES.map((value) => ({ value, label: `${value} pt` }));

export const ReaderAppearanceScreen = observer(function ReaderAppearanceScreen(): ReactNode {
  const { readerSettings } = useAppContext().stores;
  const systemColors = useColors();
  const settings = readerSettings.get();
  return (
    <Screen title="Text size and theme" gap="xl">
      <ColorsContext value={READER_PALETTES[settings.palette].colors}>
        <ReaderPreview fontSize={settings.fontSize} />
      </ColorsContext>
      <Column gap="sm">
        <FieldLabel label="Text size" />
        <SegmentedControl
          label="Text size"
          options={FONT_SIZE_OPTIONS}
          value={settings.fontSize}
          onChange={(fontSize) => readerSettings.update({ fontSize })}
        />
      </Column>
      <Column gap="sm">
        <FieldLabel label="Theme" />
        <Row role="radiogroup" aria-label="Theme" isWrapping>
          {readerPaletteSchema.options.map((palette) => {
            const { label, colors } = READER_PALETTES[palette];
            const { background, outline } = colors ?? systemColors;
            return (
              <Chip
                key={palette}
                role="radio"
                label={label}
                isSelected={palette === settings.palette}
                leading={<View style={[styles.swatch, { backgroundColor: background, borderColor: outline }]} />}
                onPress={() => readerSettings.update({ palette })}
              />
            );
          })}
        </Row>
      </Column>
    </Screen>
  );
});

const styles = StyleSheet.create({ swatch: { width: 22, height: 22, borderWidth: 1, borderRadius: RADII.round } });
