import { useTranslation } from 'react-i18next';
import { useUpdateDocument } from '../../hooks/use-documents';
import { useRecordForm } from '../../hooks/use-record-editor';
import { RecordEditor } from '../records/RecordEditor';
import { DocumentFields } from './DocumentFields';

const FORM_FIELDS = ['category', 'fileName', 'originalLocation', 'signedOn'];

export function EditDocumentForm({ document, documentsQuery }) {
  const { t } = useTranslation();
  const form = useRecordForm(document, FORM_FIELDS);
  const saveMutation = useUpdateDocument(document.vaultId);

  return (
    <RecordEditor
      title={t('documents.form.editTitle')}
      form={form}
      draftKey={`vault/${document.vaultId}/documents/drafts/${document.id}`}
      saveMutation={saveMutation}
      query={documentsQuery}
      getFieldLabel={(field) => t(`documents.fields.${field}`)}
    >
      <DocumentFields control={form.control} />
    </RecordEditor>
  );
}
