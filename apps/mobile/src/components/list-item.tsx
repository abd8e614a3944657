import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './column.tsx';
import { Divider } from './divider.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './row.tsx';
import { SelectionMark } from './selection-mark.tsx';
import { Text } from './text.tsx';
import { SPACING, type ColorToken } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useIsLargeText } from './use-is-large-text.ts';

interface ListItemProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconSource;
  color?: ColorToken;
  leading?: ReactNode;
  /** A separate control at the end of the row, such as a switch. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row an option of a radio group. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListItem({
  title,
  subtitle,
  value,
  icon,
  color,
  leading,
  trailing,
  hasChevron,
  isSelected,
  isDisabled,
  onPress,
}: ListItemProps): ReactNode {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text variant="callout" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <Row gap="md" style={[styles.content, isDisabled && styles.disabled]}>
      {icon && <Icon source={icon} size={22} color={color ?? 'textSecondary'} />}
      {leading}
      <Column isFlexible>
        <Text color={color}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      {hasChevron && <Icon source={ChevronRight} color="textSecondary" />}
    </Row>
  );
  return (
    <View>
      <Divider />
      <Row>
        <Column isFlexible>
          {onPress ? (
            <Touchable
              role={isSelected === undefined ? 'button' : 'radio'}
              label={compact([title, subtitle, value]).join(', ')}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onPress()}
            >
              {content}
            </Touchable>
          ) : (
            content
          )}
        </Column>
        {trailing}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 52, paddingVertical: SPACING.sm },
  value: { maxWidth: '50%', textAlign: 'right' },
  disabled: { opacity: 0.4 },
});
