import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ModalOverlay } from './ModalOverlay';

const MAX_SIDE_BY_SIDE_LABEL_LENGTH = 10;

/** Mount it while it is open. `cancelLabel={null}` leaves one button; `children` hold fields. */
export function Dialog({
  title,
  message,
  icon,
  isDestructive = false,
  color = isDestructive ? 'danger' : 'accent',
  confirmLabel,
  cancelLabel,
  isLoading,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const cancelText = cancelLabel ?? t('common.cancel');
  const labelLength = Math.max(confirmLabel.length, cancelText.length);
  const isStacked = isLargeText || labelLength > MAX_SIDE_BY_SIDE_LABEL_LENGTH;
  const buttonStyle = !isStacked && styles.rowButton;
  return (
    <ModalOverlay justifyContent="center" label={title} onClose={onCancel}>
      <Card style={[styles.dialog, isLargeText && styles.narrowPadding]}>
        {icon && !isLargeText && (
          <View style={styles.icon}>
            <IconTile isRound icon={icon} color={color} size={sizes.control} />
          </View>
        )}
        <AppText role="heading" variant={isLargeText ? 'bodyStrong' : 'header'} align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="supporting" align="center">
            {message}
          </AppText>
        )}
        {children}
        <View style={[styles.buttons, isStacked && styles.stackedButtons]}>
          {cancelLabel !== null && (
            <Button variant="secondary" label={cancelText} onPress={onCancel} style={buttonStyle} />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
            style={buttonStyle}
          />
        </View>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    padding: spacing.large,
    borderRadius: radius.pill,
  },
  narrowPadding: { padding: spacing.gutter },
  icon: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.gap, marginTop: spacing.tiny },
  stackedButtons: { flexDirection: 'column-reverse' },
  rowButton: { flex: 1, paddingHorizontal: spacing.small },
});
