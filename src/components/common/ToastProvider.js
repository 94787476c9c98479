import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../hooks/use-runtime';
import { useTheme } from '../../hooks/use-theme';
import { ToastContext } from '../../hooks/use-toast';
import { radius, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 4000;
// Clears a footer, a floating button and the tab bar.
const BOTTOM_OFFSET = 96;

export function ToastProvider({ children }) {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const toastControls = useMemo(
    () => ({
      showToast(message) {
        haptics.notifySuccess();
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message });
      },
      hideToast: () => setToast(null),
    }),
    [haptics],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toastControls}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
            <Icon name="checkmark-circle" color="page" />
            <AppText variant="bodyStrong" color="page" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 20,
    paddingVertical: spacing.gap,
    borderRadius: radius.card,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
});
