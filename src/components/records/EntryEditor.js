import { useTranslation } from 'react-i18next';
import { useSaveEntry } from '../../hooks/use-entries';
import { useRecordForm } from '../../hooks/use-record-editor';
import { ENTRY_FIELDS, getEntryFieldLabel } from '../../utils/entry-types';
import { getDraftKey } from '../../utils/record-drafts';
import { EntryFields } from './EntryFields';
import { LimitNotice } from './LimitNotice';
import { RecordEditor } from './RecordEditor';

const FORM_FIELDS = ['type', 'title', ...ENTRY_FIELDS, 'notes'];

export function EntryEditor({ vaultId, entry, entriesQuery }) {
  const { t } = useTranslation();
  const defaultTitle = t(`records.form.defaultTitles.${entry.type}`, { defaultValue: '' });
  const form = useRecordForm({ title: defaultTitle, ...entry }, FORM_FIELDS);
  const saveMutation = useSaveEntry(vaultId);
  const isNew = entry.version === undefined;

  return (
    <RecordEditor
      title={t(isNew ? 'records.form.newEntry' : 'records.form.editEntry')}
      form={form}
      draftKey={getDraftKey(vaultId, 'entry', entry)}
      saveMutation={saveMutation}
      query={entriesQuery}
      getFieldLabel={(field) => getEntryFieldLabel(t, form.getValues('type'), field)}
    >
      {isNew && saveMutation.isIdle && (
        <LimitNotice recordType="entry" recordCount={entriesQuery.data?.length} />
      )}
      <EntryFields form={form} section={entry.section} />
    </RecordEditor>
  );
}
