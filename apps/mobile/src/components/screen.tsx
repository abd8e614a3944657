import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING, type SpacingToken } from './theme.ts';
import { useColors } from './use-colors.ts';
import { useIsShortWindow } from './use-is-short-window.ts';

/** With the keyboard open in a short window, a larger margin would push the caret behind the header. */
const SHORT_WINDOW_CARET_MARGIN = SPACING.xl;

interface ScreenProps {
  /** The title of the platform's stack header. */
  title?: string;
  /** Stays above the scrolling body. */
  fixedHeader?: ReactNode;
  /** Stays below the scrolling body, and above the keyboard. */
  footer?: ReactNode;
  gap?: SpacingToken;
  /** The space to keep visible below the caret of the focused input. */
  caretMargin?: number;
  children: ReactNode;
}

/** The frame of a stack screen. */
export function Screen({ title, fixedHeader, footer, gap = 'lg', caretMargin = 56, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && <Stack.Screen options={{ title }} />}
      {fixedHeader !== undefined && <View style={[styles.column, styles.fixedHeader]}>{fixedHeader}</View>}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + (isShortWindow ? SHORT_WINDOW_CARET_MARGIN : caretMargin)}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[
          styles.column,
          styles.body,
          { gap: SPACING[gap], paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}
        >
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.screen },
  fixedHeader: { paddingBottom: SPACING.xs },
  body: { flexGrow: 1, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
