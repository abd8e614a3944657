import type { TextViolation } from '@social-story/core/api/text-violation.ts';
import { splitPersonalDetails } from '@social-story/core/templates/personal-details.ts';
import { uniq } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/divider.tsx';
import { FieldError } from '../../components/field-error.tsx';
import { Icon } from '../../components/icon.tsx';
import { MaskedText } from '../../components/masked-text.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { MIN_TARGET_SIZE, SPACING, type TextVariant } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import { useColors } from '../../components/use-colors.ts';
import { VIOLATION_MESSAGES } from './template-messages.ts';

interface EditableTextItemProps {
  label: string;
  text: string;
  variant: TextVariant;
  personalWords: string[];
  violations: TextViolation[];
  isDisabled: boolean;
  onPress: () => void;
}

/** A row of public text. It marks `personalWords`, and those `violations` whose sentence it still contains. */
export function EditableTextItem({
  label,
  text,
  variant,
  personalWords,
  violations,
  isDisabled,
  onPress,
}: EditableTextItemProps): ReactNode {
  const backgroundColor = useColors().highlight;
  const segments = splitPersonalDetails(text, personalWords);
  const personalDetails = segments.filter(({ isPersonal }) => isPersonal).map((segment) => segment.text);
  const ownViolations = violations.filter(({ sentence }) => text.includes(sentence));
  const messages = uniq(ownViolations.map(({ reason }) => VIOLATION_MESSAGES[reason]));
  const hints = [...messages, ...personalDetails.map((detail) => `Mentions ${detail}.`)];
  return (
    <View>
      <Divider />
      <Touchable
        label={`Edit ${label}: ${text}`}
        accessibilityHint={hints.join(' ')}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.item}
      >
        <Row gap="md" isSpaceBetween>
          <Text variant={variant}>
            {text === '' && <Text color="textSecondary">No {label}</Text>}
            {segments.map((segment, segmentIndex) =>
              segment.isPersonal ? (
                <Text key={segmentIndex} variant={variant} style={[styles.personalDetail, { backgroundColor }]}>
                  {segment.text}
                </Text>
              ) : (
                <MaskedText key={segmentIndex} text={segment.text} variant={variant} />
              ),
            )}
          </Text>
          <Icon source={Pencil} size={16} color="textSecondary" />
        </Row>
        {messages.map((message) => (
          <FieldError key={message} message={message} />
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.md },
  personalDetail: { textDecorationLine: 'underline' },
});
