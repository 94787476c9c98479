import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmedDocumentDeletion } from '../../hooks/use-document-actions';
import { useVault } from '../../hooks/use-vaults';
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
import { OfflineCopySetting } from './OfflineCopySetting';
import { SaveCopyButton } from './SaveCopyButton';

export function DocumentDetail({ document }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, vaultId, originalLocation, signedOn } = document;
  const vault = useVault(vaultId);
  const deleteDocument = useConfirmedDocumentDeletion(vaultId);

  async function handleDelete() {
    if (await deleteDocument(document)) router.dismissTo(getSectionRoute(vaultId, 'documents'));
  }

  const openForm = () => router.push(getDocumentsRoute(vaultId, 'form', { id }));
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
        title={getDocumentName(t, document)}
        subtitle={joinDetails([
          getCategoryLabel(t, document.category),
          formatFileSize(document.sizeBytes),
        ])}
      />
      <RowGroup>
        <DetailField
          label={t('documents.detail.originalLocation')}
          value={originalLocation ?? t('documents.detail.notRecorded')}
          valueColor={originalLocation ? 'text' : 'supporting'}
        />
        {signedOn && (
          <DetailField label={t('documents.detail.signedOn')} value={formatLongDate(signedOn)} />
        )}
        <DetailField
          label={t('documents.detail.added')}
          value={formatLongDate(document.createdAt)}
        />
      </RowGroup>
      <RowGroup>
        <OfflineCopySetting document={document} />
      </RowGroup>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={t('documents.detail.open')}
        onPress={() => router.dismissTo(getDocumentsRoute(vaultId, 'viewer', { id }))}
      />
      <SaveCopyButton document={document} />
    </ScrollScreen>
  );
}
