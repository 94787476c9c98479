import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { useRecordDeletion } from '../../hooks/use-record-deletion';
import { useVault } from '../../hooks/use-vaults';
import { describeRecord } from '../../utils/record-descriptions';
import { getRecordFormRoute } from '../../utils/record-routes';
import { DetailActions } from '../common/DetailActions';
import { EmptyState } from '../common/EmptyState';
import { FallbackScreen } from '../common/FallbackScreen';
import { Screen } from '../common/Screen';
import { ScrollScreen } from '../common/ScrollScreen';
import { RecordContent } from './RecordContent';

/** The detail screen of the entry or contact `recordId` in the list of `query`. */
export function RecordDetail({ vaultId, recordType, recordId, query, deleteMutation }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const vault = useVault(vaultId);
  const deleteRecord = useRecordDeletion(deleteMutation);
  const record = query.data?.find(({ id }) => id === recordId);

  if (!record) {
    // A deleted record leaves the list before its screen has closed.
    const isClosing = deleteMutation.isPending || deleteMutation.isSuccess;
    return isClosing ? <Screen /> : <FallbackScreen query={query} />;
  }
  const description = record.isDamaged ? null : describeRecord(t, recordType, record);
  const name = description?.name ?? t('records.damaged.title');
  const isOwner = vault?.level === 'owner';
  const canEdit = Boolean(description && vault?.canEdit);
  const openForm = () => router.navigate(getRecordFormRoute(vaultId, recordType, recordId));

  async function handleDelete() {
    if (await deleteRecord(recordId, name)) goBack();
  }

  return (
    <ScrollScreen
      isRefreshable
      title={t(`sections.${record.section}.title`)}
      footer={
        (canEdit || isOwner) && (
          <DetailActions onEdit={canEdit && openForm} onDelete={isOwner && handleDelete} />
        )
      }
    >
      {description ? (
        <RecordContent recordType={recordType} record={record} description={description} />
      ) : (
        <EmptyState
          icon="warning-outline"
          color="warning"
          title={name}
          message={t(`records.damaged.${isOwner ? 'ownerMessage' : 'granteeMessage'}`, {
            name: vault?.ownerLabel,
          })}
        />
      )}
    </ScrollScreen>
  );
}
