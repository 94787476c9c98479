import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTemporaryFile } from '../../hooks/use-temporary-file';
import { useTheme } from '../../hooks/use-theme';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/error-message';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { AudioPlayer } from './AudioPlayer';

// The height of the player that replaces the spinner, so that the card does not jump.
const PLAYER_HEIGHT = 196;

/** Downloads a voice message and plays it. The downloaded file is deleted on unmount. */
export function MessagePlayer({ message, shouldAutoPlay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, error, retry } = useTemporaryFile({
    path: `/files/${message.storageKey}`,
    mimeType: message.mimeType,
  });

  if (error) {
    return (
      <Notice
        isAlert
        color="warning"
        icon="alert-circle-outline"
        message={getErrorMessage(t, error)}
      >
        <Button isCompact variant="secondary" label={t('common.tryAgain')} onPress={retry} />
      </Notice>
    );
  }
  if (!uri) {
    return (
      <View accessible role="status" style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText variant="supporting" align="center">
          {t('messages.player.loading')}
        </AppText>
      </View>
    );
  }
  return (
    <AudioPlayer uri={uri} durationSec={message.durationSec} shouldAutoPlay={shouldAutoPlay} />
  );
}

const styles = StyleSheet.create({
  loading: {
    minHeight: PLAYER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
  },
});
