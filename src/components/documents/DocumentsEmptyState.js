import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

function getMessageKey({ level, canEdit }) {
  if (level === 'owner') return 'documents.list.emptyMessage';
  return canEdit ? 'documents.list.emptyEditorMessage' : 'documents.list.emptySharedMessage';
}

export function DocumentsEmptyState({ vault, onUpload }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="document-text-outline"
      color="info"
      title={t('documents.list.emptyTitle')}
      message={t(getMessageKey(vault), { name: vault.ownerLabel })}
      actionLabel={t('documents.list.emptyAction')}
      onAction={vault.canEdit ? onUpload : undefined}
    />
  );
}
