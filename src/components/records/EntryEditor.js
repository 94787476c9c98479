import { useTranslation } from 'react-i18next';
import { useSaveEntry } from '../../hooks/use-entries';
import { useRecordForm } from '../../hooks/use-record-editor';
import { ENTRY_FIELDS, getEntryFieldLabel } from '../../utils/entry-types';
import { EntryFields } from './EntryFields';
import { LimitNotice } from './LimitNotice';
import { RecordEditor } from './RecordEditor';

const FORM_FIELDS = ['type', 'title', ...ENTRY_FIELDS, 'notes'];

export function EntryEditor({ vaultId, entry, entriesQuery }) {
  const { t } = useTranslation();
  const form = useRecordForm(entry, FORM_FIELDS);
  const saveMutation = useSaveEntry(vaultId);
  const isNew = entry.version === undefined;

  async function fetchLatestRecord() {
    const { data } = await entriesQuery.refetch();
    return data?.find(({ id }) => id === form.getValues('id'));
  }

  return (
    <RecordEditor
      title={t(isNew ? 'records.form.newEntry' : 'records.form.editEntry')}
      form={form}
      draftKey={`vault/${vaultId}/drafts/entry-${isNew ? entry.section : entry.id}`}
      saveMutation={saveMutation}
      fetchLatestRecord={fetchLatestRecord}
      getFieldLabel={(field) => getEntryFieldLabel(t, form.getValues('type'), field)}
    >
      {isNew && saveMutation.isIdle && (
        <LimitNotice recordType="entry" recordCount={entriesQuery.data?.length} />
      )}
      <EntryFields form={form} section={entry.section} />
    </RecordEditor>
  );
}
