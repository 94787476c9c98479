import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { getNextZoomStep, getPreviousZoomStep, MAX_ZOOM, MIN_ZOOM } from '../../utils/zoom';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

/** Zoom buttons around the page number. An image has no `pageCount`, and shows its zoom. */
export function ViewerToolbar({ isEnabled, pageNumber, pageCount, zoom, onZoomChange }) {
  const { t } = useTranslation();
  const positionText = pageCount
    ? t('documents.viewer.page', { pageNumber, pageCount })
    : t('documents.viewer.zoom', { percent: Math.round(zoom * 100) });

  return (
    <View style={styles.toolbar}>
      <IconButton
        variant="tinted"
        icon="remove"
        label={t('documents.viewer.zoomOut')}
        isDisabled={!isEnabled || zoom <= MIN_ZOOM}
        onPress={() => onZoomChange(getPreviousZoomStep(zoom))}
      />
      <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.position}>
        {isEnabled ? positionText : ''}
      </AppText>
      <IconButton
        variant="tinted"
        icon="add"
        label={t('documents.viewer.zoomIn')}
        isDisabled={!isEnabled || zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(getNextZoomStep(zoom))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
  position: { flex: 1 },
});
