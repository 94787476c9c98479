import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useAdapters } from '../../hooks/use-runtime';
import { useStagedFileActions } from '../../hooks/use-staged-file';
import { useEnqueueUpload } from '../../hooks/use-uploads';
import {
  DOCUMENT_CATEGORIES,
  getDefaultName,
  getDocumentIcon,
  getDocumentsRoute,
  inferCategory,
} from '../../utils/documents';
import { isDisplayable, PDF_MIME_TYPE } from '../../utils/file-types';
import { formatFileSize, joinDetails } from '../../utils/format';
import { FormScreen } from '../common/FormScreen';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { DocumentFields } from './DocumentFields';

/** Describes the staged `file` and queues its upload. Leaving the form deletes that file. */
export function NewDocumentForm({ vaultId, file, suggestedCategory }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { crypto } = useAdapters();
  const { discardFile } = useStagedFileActions();
  const enqueueUpload = useEnqueueUpload();
  const [id] = useState(crypto.createId);
  const category = DOCUMENT_CATEGORIES.includes(suggestedCategory)
    ? suggestedCategory
    : inferCategory(file.name);
  const form = useForm({
    defaultValues: {
      category,
      fileName: file.name || getDefaultName(t, category),
      originalLocation: '',
      signedOn: null,
    },
  });
  const leaveScreen = useDiscardGuard(true);
  const discardStagedFile = useEffectEvent(() => discardFile(file));
  useEffect(() => () => discardStagedFile(), []);

  function suggestName(selectedCategory) {
    const defaultNames = DOCUMENT_CATEGORIES.map((value) => getDefaultName(t, value));
    if (!defaultNames.includes(form.getValues('fileName'))) return;
    form.setValue('fileName', getDefaultName(t, selectedCategory));
    form.clearErrors('fileName');
  }

  function queueUpload(values) {
    const fields = { ...values, id, vaultId, fileName: values.fileName.trim() };
    enqueueUpload.mutate(
      { kind: 'document', uri: file.uri, fields },
      { onSuccess: () => leaveScreen() },
    );
  }

  const kindLabel = t(`documents.form.${file.mimeType === PDF_MIME_TYPE ? 'pdf' : 'image'}Kind`);
  const canPreview = isDisplayable(file.mimeType);
  return (
    <FormScreen
      title={t('documents.form.newTitle')}
      offlineMessage={t('documents.form.offline')}
      submitLabel={t('documents.form.submit')}
      submitIcon="cloud-upload-outline"
      isSubmitting={enqueueUpload.isPending || enqueueUpload.isSuccess}
      error={enqueueUpload.error}
      onSubmit={form.handleSubmit(queueUpload)}
    >
      <RowGroup>
        <ListRow
          icon={getDocumentIcon(file)}
          color="info"
          title={joinDetails([kindLabel, formatFileSize(file.sizeBytes)])}
          subtitle={canPreview && t('documents.form.preview')}
          onPress={
            canPreview ? () => router.navigate(getDocumentsRoute(vaultId, 'viewer')) : undefined
          }
        />
      </RowGroup>
      <DocumentFields control={form.control} onCategoryChange={suggestName} />
    </FormScreen>
  );
}
