import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteDocument } from '../../hooks/use-documents';
import { useRecordDeletion } from '../../hooks/use-record-deletion';
import { useVault } from '../../hooks/use-vaults';
import { spacing } from '../../theme';
import {
  getCategoryLabel,
  getDocumentIcon,
  getDocumentName,
  getDocumentsRoute,
} from '../../utils/documents';
import { formatFileSize, formatLongDate, joinDetails } from '../../utils/format';
import { getSectionRoute } from '../../utils/sections';
import { Button } from '../common/Button';
import { DetailActions } from '../common/DetailActions';
import { DetailField } from '../common/DetailField';
import { DetailHeading } from '../common/DetailHeading';
import { RowGroup } from '../common/RowGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { AudienceNotice } from '../records/AudienceNotice';
import { OfflineCopySetting } from './OfflineCopySetting';
import { SaveDocumentButton } from './SaveDocumentButton';

export function DocumentDetail({ document }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, vaultId, originalLocation, signedOn } = document;
  const vault = useVault(vaultId);
  const deleteRecord = useRecordDeletion(useDeleteDocument(vaultId));
  const name = getDocumentName(t, document);

  async function handleDelete() {
    if (await deleteRecord(id, name)) router.dismissTo(getSectionRoute(vaultId, 'documents'));
  }

  const openForm = () => router.navigate(getDocumentsRoute(vaultId, 'form', { id }));
  const actions = vault?.canEdit && (
    <DetailActions
      onEdit={document.isDamaged ? undefined : openForm}
      onDelete={vault.level === 'owner' ? handleDelete : undefined}
    />
  );

  return (
    <ScrollScreen title={t('documents.detail.title')} footer={actions}>
      <DetailHeading
        icon={getDocumentIcon(document)}
        color="info"
        title={name}
        subtitle={joinDetails([
          getCategoryLabel(t, document.category),
          formatFileSize(document.sizeBytes),
        ])}
      />
      <RowGroup>
        <DetailField
          label={t('documents.fields.originalLocation')}
          value={originalLocation ?? t('documents.detail.notRecorded')}
          valueColor={originalLocation ? 'text' : 'supporting'}
        />
        {signedOn && (
          <DetailField label={t('documents.fields.signedOn')} value={formatLongDate(signedOn)} />
        )}
        <DetailField
          label={t('documents.detail.added')}
          value={formatLongDate(document.createdAt)}
        />
      </RowGroup>
      <RowGroup>
        <OfflineCopySetting document={document} />
      </RowGroup>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('documents.detail.open')}
          onPress={() => router.dismissTo(getDocumentsRoute(vaultId, 'viewer', { id }))}
          style={styles.action}
        />
        <SaveDocumentButton document={document} style={styles.action} />
      </View>
      <AudienceNotice vaultId={vaultId} section="documents" />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  action: { flexGrow: 1, maxWidth: '100%' },
});
