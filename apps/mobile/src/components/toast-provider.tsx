import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './banner.tsx';
import { MAX_CONTENT_WIDTH, RADII, SHADOW, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';
import { ToastContext, type Toast } from './use-toast.ts';

const TOAST_DURATION_MS = 7000;
const HEADER_HEIGHT = 64;

/** Shows short messages below the header, where the keyboard and a screen's main action are not. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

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
      {toast && (
        <View style={[styles.overlay, { top: insets.top + HEADER_HEIGHT }]}>
          <View style={[styles.toast, { borderColor: colors.outline }]}>
            <Banner
              message={toast.message}
              tone={toast.tone ?? 'status'}
              action={toast.action && { label: toast.action.label, onPress: runAction }}
              onDismiss={() => setToast(null)}
            />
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
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderRadius: RADII.field + 1,
    boxShadow: SHADOW,
  },
});
