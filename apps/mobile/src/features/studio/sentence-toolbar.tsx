import { sentenceTypeSchema, type Sentence } from '@social-story/core/story/page-schema.ts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { Chip } from '../../components/chip.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import { MenuButton } from '../../components/menu-button.tsx';
import { MenuSheet, type MenuItem } from '../../components/menu-sheet.tsx';
import { Row } from '../../components/row.tsx';
import { SENTENCE_TYPES } from '../../components/sentence-types.ts';
import { SPACING } from '../../components/theme.ts';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import type { SentenceEditor } from './sentence-editor.ts';

interface SentenceToolbarProps {
  sentenceEditor: SentenceEditor;
  sentence: Sentence;
  canTagAutomatically: boolean;
}

/** The bar above the keyboard while a sentence is focused. */
export function SentenceToolbar({ sentenceEditor, sentence, canTagAutomatically }: SentenceToolbarProps): ReactNode {
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const doneButton = { label: 'Done', variant: 'plain', onPress: () => sentenceEditor.setFocus(null) } as const;
  const tagLabel = SENTENCE_TYPES[sentence.type].label;
  const tagItems = sentenceTypeSchema.options.map((type): MenuItem => ({
    title: SENTENCE_TYPES[type].label,
    subtitle: SENTENCE_TYPES[type].description,
    icon: SENTENCE_TYPES[type].icon,
    color: type,
    isSelected: type === sentence.type,
    onPress: () => sentenceEditor.setFocusedType(type),
  }));
  if (canTagAutomatically && sentence.typeSource === 'user') {
    tagItems.push({
      title: 'Tag automatically',
      icon: WandSparkles,
      onPress: () => sentenceEditor.setFocusedType(null),
    });
  }
  return (
    <Row isSpaceBetween isWrapping style={{ gap: 0, marginVertical: -SPACING.sm }}>
      <Chip
        label={tagLabel}
        accessibilityLabel={`Tag: ${tagLabel}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsTagSheetOpen(true)}
      />
      <IconButton
        label="Next sentence"
        icon={Plus}
        variant="plain"
        onPress={() => sentenceEditor.changeText(`${sentence.text}\n`)}
      />
      <MenuButton
        label="Sentence options"
        title="Sentence"
        items={[
          { title: 'Move sentence up', icon: ArrowUp, onPress: () => sentenceEditor.moveFocused(-1) },
          { title: 'Move sentence down', icon: ArrowDown, onPress: () => sentenceEditor.moveFocused(1) },
          { title: 'Delete sentence', icon: Trash, color: 'danger', onPress: () => sentenceEditor.deleteFocused() },
        ]}
      />
      {isLargeText ? <IconButton {...doneButton} icon={Check} /> : <Button {...doneButton} />}
      {isTagSheetOpen && (
        <MenuSheet title="What does this sentence do?" items={tagItems} onClose={() => setIsTagSheetOpen(false)} />
      )}
    </Row>
  );
}
