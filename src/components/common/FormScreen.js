import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollContext } from '../../hooks/use-scroll-to-field';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { SaveError } from './SaveError';
import { Screen } from './Screen';
import { screenContentStyles } from './screen-content-styles';

// Leaves room for the error under the focused field.
const FIELD_CLEARANCE = 48;
const MAX_REVEALED_FIELD_HEIGHT = 200;

/**
 * A Screen whose submit button, and the `error` of the last save, stay above the keyboard.
 * Without `onSubmit` it has no footer.
 */
export function FormScreen({
  onSubmit,
  submitLabel,
  submitIcon,
  submitVariant,
  isSubmitting,
  isSubmitDisabled,
  isDraftRestored = false,
  error,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_x, top, _width, height) => {
      // The error is at the bottom of the field, so a tall field shows only its end.
      const y = top + Math.max(0, height - MAX_REVEALED_FIELD_HEIGHT);
      scrollViewRef.current.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <Screen isModal offlineMessage={t('common.offline.form')} {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyles.content}
      >
        <View ref={contentRef} style={styles.content}>
          {isDraftRestored && (
            <Notice isAlert icon="time-outline" message={t('common.form.draftRestored')} />
          )}
          <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
      {onSubmit && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.page }]}
          >
            {error && <SaveError error={error} />}
            <Button
              label={submitLabel ?? t('common.save')}
              icon={submitIcon}
              variant={submitVariant}
              isLoading={isSubmitting}
              isDisabled={isSubmitDisabled}
              onPress={onSubmit}
            />
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gutter },
  footer: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
