import { Modal, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLocked } from '../../hooks/use-app-lock';
import { useIsAppActive } from '../../hooks/use-is-app-active';
import { usePresentationRetry } from '../../hooks/use-presentation-retry';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';

// By default an iPhone turns the whole app upright for a Modal.
const ORIENTATIONS = ['portrait', 'landscape'];

/** The backdrop of a dialog or sheet. It scrolls when large text or the keyboard needs that. */
export function ModalOverlay({ justifyContent, label, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // iOS cannot present a modal while another fades out, as when an error follows a confirmation.
  const isAnimated = !useReducedMotion() && Platform.OS !== 'ios';
  // A Modal is its own window: neither the lock screen nor the app switcher's blur covers it.
  const isLocked = useIsLocked();
  const isAppActive = useIsAppActive();
  const presentation = usePresentationRetry();
  return (
    <Modal
      key={presentation.key}
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isAnimated ? 'fade' : 'none'}
      supportedOrientations={ORIENTATIONS}
      onShow={presentation.onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        onLayout={presentation.onLayout}
        style={[
          styles.backdrop,
          !isAppActive && styles.concealed,
          { backgroundColor: colors.backdrop },
        ]}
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
              paddingLeft: insets.left + spacing.gutter,
              paddingRight: insets.right + spacing.gutter,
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
  concealed: { opacity: 0 },
  content: { flexGrow: 1 },
});
