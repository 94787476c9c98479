import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

/** Covers its parent. `progress` is `{ loadedBytes, totalBytes }` during a download. */
export function OpeningIndicator({ progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('documents.viewer.opening');

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: colors.page }]}>
      {progress?.totalBytes ? (
        <ProgressBar
          color="info"
          label={label}
          progress={progress.loadedBytes / progress.totalBytes}
        />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.info} />
      )}
      <AppText color="supporting" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: spacing.gutter, padding: spacing.section * 2 },
});
