import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsConnected } from '../../hooks/use-connection';
import { useConfirm } from '../../hooks/use-dialog';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useRuntime } from '../../hooks/use-runtime';
import { spacing } from '../../theme';
import { isConnectionError } from '../../utils/api-error';
import { getErrorMessage } from '../../utils/error-message';
import { formatFileSize } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';

const STATE_APPEARANCE = {
  waitingForConnection: { icon: 'cloud-offline-outline', color: 'warning' },
  queued: { icon: 'time-outline', color: 'info' },
  uploading: { icon: 'cloud-upload-outline', color: 'info' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
};
// The server would refuse the same file again.
const FINAL_ERROR_CODES = ['file_too_large', 'file_type_unsupported', 'file_empty'];

/** The card of one upload from `useUploads`, with its progress, Retry and Cancel. */
export function UploadRow({ upload }) {
  const { t } = useTranslation();
  const { uploadQueue } = useRuntime();
  const confirm = useConfirm();
  const isConnected = useIsConnected();
  const isLargeText = useIsLargeText();
  const { status, progress, sizeBytes, fields } = upload;
  const name = fields.fileName ?? fields.title;
  const error = { code: upload.errorCode };
  const state = status === 'queued' && !isConnected ? 'waitingForConnection' : status;
  const statusText = t(`documents.upload.${state}`, {
    sent: formatFileSize(progress * sizeBytes),
    total: formatFileSize(sizeBytes),
  });
  const cancelLabel = t('documents.upload.cancelNamed', { name });
  useAnnouncement(status === 'failed' || !isConnected ? `${name}. ${statusText}` : null);

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      icon: 'close-circle-outline',
      isDestructive: true,
      title: t('documents.upload.cancelTitle', { name }),
      message: t(`documents.upload.cancelMessage.${upload.kind}`),
      confirmLabel: t('documents.upload.cancelConfirm'),
      cancelLabel: t('documents.upload.cancelKeep'),
    });
    if (isConfirmed) await uploadQueue.cancel(upload);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        {...STATE_APPEARANCE[state]}
        title={name}
        subtitle={statusText}
        subtitleColor={status === 'failed' ? 'danger' : undefined}
        trailing={
          !isLargeText && (
            <IconButton
              icon="close"
              color="supporting"
              label={cancelLabel}
              onPress={confirmCancellation}
            />
          )
        }
      />
      {status === 'uploading' && (
        <View style={styles.footer}>
          <ProgressBar
            progress={progress}
            color="info"
            label={t('documents.upload.progressLabel', { name })}
          />
        </View>
      )}
      {status === 'failed' && (
        <View style={styles.footer}>
          {!isConnectionError(error) && (
            <AppText variant="supporting">{getErrorMessage(t, error)}</AppText>
          )}
          {!FINAL_ERROR_CODES.includes(error.code) && (
            <Button
              isCompact
              variant="secondary"
              icon="refresh"
              label={t('documents.upload.retry')}
              aria-label={t('documents.upload.retryNamed', { name })}
              onPress={() => uploadQueue.retry(upload.id)}
            />
          )}
        </View>
      )}
      {isLargeText && (
        <View style={styles.footer}>
          <Button
            isCompact
            variant="secondary"
            label={t('common.cancel')}
            aria-label={cancelLabel}
            onPress={confirmCancellation}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
