import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { TabHeader } from './TabHeader';

/**
 * Safe areas, header, offline banner and footer around content that does its own scrolling.
 * `header` replaces the standard header, and `header={null}` removes it.
 */
export function Screen({
  title,
  isTab = false,
  isModal,
  onBack,
  headerAction,
  header = isTab ? (
    <TabHeader title={title} action={headerAction} />
  ) : (
    <ScreenHeader title={title} isModal={isModal} onBack={onBack} action={headerAction} />
  ),
  hasOfflineBanner = true,
  offlineMessage,
  footer,
  floatingButton,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar already covers the bottom inset.
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.page }]}>
      {header}
      {hasOfflineBanner && <OfflineBanner message={offlineMessage} />}
      <View style={styles.fill}>
        {children}
        {floatingButton}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
