import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useUpdateDocument } from '../../hooks/use-documents';
import { useDraft } from '../../hooks/use-draft';
import { useToast } from '../../hooks/use-toast';
import { getCategoryLabel } from '../../utils/documents';
import { formatDate, joinDetails } from '../../utils/format';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { DocumentFields } from './DocumentFields';

function describeDocument(t, { fileName, category, originalLocation, signedOn }) {
  return joinDetails([
    fileName,
    getCategoryLabel(t, category),
    originalLocation && t('documents.original', { location: originalLocation }),
    signedOn && t('documents.form.signed', { date: formatDate(signedOn) }),
  ]);
}

export function EditDocumentForm({ document }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id, vaultId, category, fileName, originalLocation, signedOn, version } = document;
  const updateDocument = useUpdateDocument(vaultId);
  const form = useForm({
    defaultValues: {
      category,
      fileName,
      originalLocation: originalLocation ?? '',
      signedOn,
      version,
    },
  });
  const { isRestored, clearDraft } = useDraft(form, `vault/${vaultId}/documents/drafts/${id}`);
  const leaveScreen = useDiscardGuard(form.formState.isDirty, clearDraft);
  const hasConflict = updateDocument.error?.code === 'version_conflict';

  function handleSaved() {
    clearDraft();
    showToast(t('common.saved'));
    leaveScreen();
  }

  function saveDocument(values) {
    // The user has seen the other person's version, which this save now replaces.
    const changes = hasConflict ? { ...values, version } : values;
    updateDocument.mutate({ ...document, ...changes }, { onSuccess: handleSaved });
  }

  return (
    <FormScreen
      title={t('documents.form.editTitle')}
      isDraftRestored={isRestored}
      isSubmitting={updateDocument.isPending}
      error={updateDocument.error}
      onSubmit={form.handleSubmit(saveDocument)}
    >
      {hasConflict && (
        <Notice
          color="warning"
          title={t('documents.form.conflictTitle')}
          message={t('documents.form.conflictMessage', { details: describeDocument(t, document) })}
        />
      )}
      <DocumentFields control={form.control} />
    </FormScreen>
  );
}
