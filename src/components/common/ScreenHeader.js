import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/use-go-back';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** `isModal` shows Cancel instead of Back. `action` is one IconButton. */
export function ScreenHeader({ title, isModal = false, onBack, action }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.cancel' : 'common.back')}
        onPress={onBack ?? goBack}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="header"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.target },
});
