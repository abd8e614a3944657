import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text.tsx';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, MOTION_DURATION_MS, RADII, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** The time to focus an input: on Android, `autoFocus` runs before the sheet's window can open the keyboard. */
  onShow?: () => void;
  children: ReactNode;
}

/**
 * Open while mounted. iOS can drop a presentation that starts while a `Modal` closes,
 * so open pickers and share sheets from a screen, or while the sheet stays open.
 */
export function BottomSheet({ title, onClose, onShow, children }: BottomSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[styles.scrim, { minHeight: insets.top + MIN_TARGET_SIZE }]}
        />
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS).easing(Easing.bezier(0, 0, 0.58, 1))}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.divider }]} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrim: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { width: 36, height: 5, alignSelf: 'center', marginVertical: SPACING.sm, borderRadius: RADII.round },
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.screen },
});
