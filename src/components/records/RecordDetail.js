import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { useRecordDeletion } from '../../hooks/use-record-deletion';
import { useVault } from '../../hooks/use-vaults';
import { formatShortDate, joinDetails } from '../../utils/format';
import { SECTION_APPEARANCE } from '../../utils/sections';
import { DetailActions } from '../common/DetailActions';
import { DetailField } from '../common/DetailField';
import { DetailHeading } from '../common/DetailHeading';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';
import { ScrollScreen } from '../common/ScrollScreen';
import { AudienceNotice } from './AudienceNotice';
import { RecordField } from './RecordField';
import { ReviewNotice } from './ReviewNotice';

/**
 * The detail screen of an entry or a contact. `description` is
 * `{ name, typeName, icon, calleeName, fields, getFieldLabel }`, or null for a damaged record.
 */
export function RecordDetail({ recordType, record, description, formRoute, deleteMutation }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const vault = useVault(record.vaultId);
  const deleteRecord = useRecordDeletion(deleteMutation);
  const isOwner = vault?.level === 'owner';
  const name = description?.name ?? t('records.damaged.title');
  const onEdit = description && vault?.canEdit && (() => router.push(formRoute));

  async function handleDelete() {
    if (await deleteRecord(record.id, name)) {
      goBack();
    }
  }

  const screenProps = {
    title: t(`sections.${record.section}.title`),
    footer: (onEdit || isOwner) && (
      <DetailActions onEdit={onEdit} onDelete={isOwner && handleDelete} />
    ),
  };

  if (!description) {
    const messageKey = isOwner ? 'records.damaged.ownerMessage' : 'records.damaged.granteeMessage';
    return (
      <ScrollScreen {...screenProps}>
        <EmptyState
          icon="warning-outline"
          color="warning"
          title={name}
          message={t(messageKey, { name: vault?.ownerLabel })}
        />
      </ScrollScreen>
    );
  }

  const { icon, typeName, calleeName, fields, getFieldLabel } = description;
  const updatedText = t('records.updated', { date: formatShortDate(record.updatedAt) });
  return (
    <ScrollScreen isRefreshable {...screenProps}>
      <DetailHeading
        icon={icon}
        color={SECTION_APPEARANCE[record.section].color}
        title={name}
        subtitle={joinDetails([typeName, updatedText])}
      />
      <RowGroup>
        {fields
          .filter((field) => record[field])
          .map((field) => (
            <RecordField
              key={field}
              field={field}
              label={getFieldLabel(field)}
              value={record[field]}
              name={calleeName}
            />
          ))}
      </RowGroup>
      <RowGroup>
        {record.notes.trim() && (
          <DetailField label={getFieldLabel('notes')} value={record.notes.trim()} />
        )}
      </RowGroup>
      <ReviewNotice recordType={recordType} record={record} name={name} />
      <AudienceNotice vaultId={record.vaultId} section={record.section} />
    </ScrollScreen>
  );
}
