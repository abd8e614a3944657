import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/column.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import { Text } from '../../components/text.tsx';

/** An `IconButton` with its label below it. */
export function CaptionedButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return (
    <Column gap="xs" isCentered isFlexible>
      <View style={styles.button}>
        <IconButton variant="muted" size={56} {...props} />
      </View>
      <Text aria-hidden variant="calloutStrong" color="textSecondary" maxFontSizeMultiplier={1.5} isCentered>
        {props.label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, justifyContent: 'center' } });
