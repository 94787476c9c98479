import { useTranslation } from 'react-i18next';
import { formatShortDate, joinDetails } from '../../utils/format';
import { SECTION_APPEARANCE } from '../../utils/sections';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailField } from '../common/DetailField';
import { DetailHeading } from '../common/DetailHeading';
import { RowGroup } from '../common/RowGroup';
import { AudienceNotice } from './AudienceNotice';
import { RecordField } from './RecordField';
import { ReviewNotice } from './ReviewNotice';

/** Shows an entry or a contact. `description` comes from describeRecord. */
export function RecordContent({ recordType, record, description }) {
  const { t } = useTranslation();
  const { name, icon, typeName, calleeName, fields, isNotesFirst, getFieldLabel } = description;
  const filledFields = fields.filter((field) => record[field]);
  const notes = record.notes.trim();
  const notesCard = notes !== '' && (
    <RowGroup>
      <DetailField label={getFieldLabel('notes')} value={notes} />
    </RowGroup>
  );
  return (
    <>
      <DetailHeading
        icon={icon}
        color={SECTION_APPEARANCE[record.section].color}
        title={name}
        subtitle={joinDetails([
          typeName,
          t('records.updated', { date: formatShortDate(record.updatedAt) }),
        ])}
      />
      {isNotesFirst && notesCard}
      <RowGroup>
        {filledFields.map((field) => (
          <RecordField
            key={field}
            field={field}
            label={getFieldLabel(field)}
            value={record[field]}
            name={calleeName}
          />
        ))}
      </RowGroup>
      {!isNotesFirst && notesCard}
      {filledFields.length === 0 && !notesCard && (
        <Card>
          <AppText color="supporting">{t('records.noDetails')}</AppText>
        </Card>
      )}
      <ReviewNotice recordType={recordType} record={record} name={name} />
      <AudienceNotice vaultId={record.vaultId} section={record.section} />
    </>
  );
}
