import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLocked } from '../../hooks/use-app-lock';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';

/** The backdrop of a dialog or sheet. It scrolls when large text or the keyboard needs that. */
export function ModalOverlay({ justifyContent, label, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A Modal is a window of its own, so the lock screen cannot cover it.
  const isLocked = useIsLocked();
  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {
              justifyContent,
              paddingTop: insets.top + spacing.gutter,
              paddingBottom: insets.bottom + spacing.gutter,
            },
          ]}
        >
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
