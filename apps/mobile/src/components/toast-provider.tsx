import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './banner.tsx';
import { DARK_COLORS, LIGHT_COLORS, MAX_CONTENT_WIDTH, RADII, SHADOW, SPACING } from './theme.ts';
import { ColorsContext } from './use-colors.ts';
import { useIsReaderOpen } from './use-is-reader-open.ts';
import { ToastContext, type Toast } from './use-toast.ts';

const TOAST_DURATION_MS = 7000;
const HEADER_HEIGHT = 64;

/**
 * Shows short messages below the header, where the keyboard and a screen's main action are not.
 * While the Reader is open, a message waits for it to close.
 */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // The opposite color scheme sets the toast apart from the banners and cards behind it.
  const colors = useColorScheme() === 'dark' ? LIGHT_COLORS : DARK_COLORS;
  const isReaderOpen = useIsReaderOpen();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast || isReaderOpen) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isReaderOpen]);

  const showToast = useCallback((shownToast: Toast) => {
    setToast(shownToast);
    return () => setToast((current) => (current === shownToast ? null : current));
  }, []);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && !isReaderOpen && (
        <View style={[styles.overlay, { top: insets.top + HEADER_HEIGHT }]}>
          <View style={styles.toast}>
            <ColorsContext value={colors}>
              <Banner
                message={toast.message}
                tone={toast.tone ?? 'status'}
                action={toast.action && { label: toast.action.label, onPress: runAction }}
                onDismiss={() => setToast(null)}
              />
            </ColorsContext>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, borderRadius: RADII.field, boxShadow: SHADOW },
});
