import type { Sentence } from '@social-story/core/story/page-schema.ts';
import { compact } from 'es-toolkit';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/column.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row } from '../../components/row.tsx';
import { SentenceTag } from '../../components/sentence-tag.tsx';
import { SENTENCE_TYPES } from '../../components/sentence-types.ts';
import { Text } from '../../components/text.tsx';
import { MIN_TARGET_SIZE } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import type { Studio } from './create-studio.ts';
import { SentenceInput } from './sentence-input.tsx';
import { SentencePlaceholder } from './sentence-placeholder.tsx';
import { TipCard } from './tip-card.tsx';

interface SentenceRowProps {
  studio: Studio;
  pageId: string;
  sentence: Sentence;
  isFocused: boolean;
}

export const SentenceRow = observer(function SentenceRow({
  studio,
  pageId,
  sentence,
  isFocused,
}: SentenceRowProps): ReactNode {
  const { storyEditor, sentenceEditor, tips } = studio;
  const tip = tips.findTip(sentence);

  function focusSentence(): void {
    sentenceEditor.setFocus({ pageId, sentenceId: sentence.id });
  }

  if (isFocused) {
    return (
      <Column gap="xs">
        <SentenceInput
          text={sentence.text}
          onChangeText={(text) => sentenceEditor.changeText(text)}
          onBackspaceWhenEmpty={() => sentenceEditor.deleteFocused()}
        />
        <SentenceTag type={sentence.type} />
        {tip && (
          <TipCard
            tip={tip}
            onRewrite={(text) => sentenceEditor.rewriteFocused(text)}
            onDismiss={() => tips.dismissTip(sentence, tip)}
          />
        )}
      </Column>
    );
  }
  if (sentence.text === '') {
    return !storyEditor.isReadOnly && <SentencePlaceholder onPress={focusSentence} />;
  }
  return (
    <Touchable
      label={compact([sentence.text, SENTENCE_TYPES[sentence.type].label, tip && 'has a tip']).join(', ')}
      disabled={storyEditor.isReadOnly}
      onPress={focusSentence}
      style={styles.target}
    >
      <Text>{sentence.text}</Text>
      <Row gap="md" isWrapping>
        <SentenceTag type={sentence.type} />
        {tip && (
          <Row gap="xs">
            <Icon source={Lightbulb} size={16} color="warning" />
            <Text variant="captionStrong" color="warning">
              Tip
            </Text>
          </Row>
        )}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({ target: { minHeight: MIN_TARGET_SIZE, gap: 2 } });
