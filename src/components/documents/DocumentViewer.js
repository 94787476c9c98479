import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useTemporaryFile } from '../../hooks/use-temporary-file';
import { spacing } from '../../theme';
import { getDocumentName, getDocumentsRoute, getViewableFile } from '../../utils/documents';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { DownloadError } from './DownloadError';
import { FileViewer } from './FileViewer';
import { OpeningIndicator } from './OpeningIndicator';
import { SaveDocumentButton } from './SaveDocumentButton';

export function DocumentViewer({ document }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const viewableFile = getViewableFile(document);
  const { uri, error, progress, retry } = useTemporaryFile({ ...viewableFile, document });
  const name = getDocumentName(t, document);

  // With large text the page needs the room; Details has the same Save button.
  const footer = (
    <View style={styles.actions}>
      <Button
        isCompact
        variant="secondary"
        icon="information-circle-outline"
        label={t('documents.viewer.details')}
        onPress={() => router.navigate(getDocumentsRoute(document.vaultId, document.id))}
        style={styles.action}
      />
      {!isLargeText && !error && (
        <SaveDocumentButton isCompact document={document} style={styles.action} />
      )}
    </View>
  );

  return (
    <Screen title={name} hasOfflineBanner={false} footer={footer}>
      {uri && <FileViewer uri={uri} mimeType={viewableFile.mimeType} name={name} />}
      {error && <DownloadError document={document} error={error} onRetry={retry} />}
      {!uri && !error && <OpeningIndicator progress={progress} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.gap },
  action: { flexGrow: 1 },
});
