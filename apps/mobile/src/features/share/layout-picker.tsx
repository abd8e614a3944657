import { getPaperSize } from '@social-story/core/export/print/paper-size.ts';
import type { PrintLayout } from '@social-story/core/export/print/print-layout.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { ChoiceCard } from '../../components/choice-card.tsx';
import { Column } from '../../components/column.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import { SheetPreview } from './sheet-preview.tsx';

const LAYOUT_OPTIONS: { layout: PrintLayout; label: string }[] = [
  { layout: 'pages', label: 'One page per sheet' },
  { layout: 'cards', label: 'Four cards per sheet' },
];

interface LayoutPickerProps {
  story: Story;
  value: PrintLayout;
  onChange: (layout: PrintLayout) => void;
}

export function LayoutPicker({ story, value, onChange }: LayoutPickerProps): ReactNode {
  const { locale } = useAppContext().services;
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      <Row isSpaceBetween isWrapping>
        <Text role="heading" variant="calloutStrong" color="textSecondary">
          Print or send a PDF
        </Text>
        <Text variant="callout" color="textSecondary">
          {getPaperSize(locale.getRegion()).name} paper
        </Text>
      </Row>
      <View role="radiogroup" aria-label="PDF layout" style={[styles.options, !isLargeText && styles.row]}>
        {LAYOUT_OPTIONS.map(({ layout, label }) => (
          <ChoiceCard
            key={layout}
            label={label}
            isSelected={layout === value}
            onPress={() => onChange(layout)}
            style={!isLargeText && styles.rowOption}
          >
            <View style={styles.preview}>
              <SheetPreview story={story} layout={layout} />
            </View>
            <Text variant="captionStrong" color={layout === value ? 'accent' : 'textPrimary'} isCentered>
              {label}
            </Text>
          </ChoiceCard>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  rowOption: { flex: 1 },
  // Clears the selection mark on a narrow phone.
  preview: { paddingTop: SPACING.xl },
});
