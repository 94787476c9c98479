import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteDocument } from '../../hooks/use-documents';
import { useRecordDeletion } from '../../hooks/use-record-deletion';
import { getDocumentName } from '../../utils/documents';
import { RowGroup } from '../common/RowGroup';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { DocumentRow } from './DocumentRow';

// Memoized, since an upload's progress re-renders the list ten times a second.
export const DocumentListItem = memo(function DocumentListItem({ document, canDelete }) {
  const { t } = useTranslation();
  const deleteRecord = useRecordDeletion(useDeleteDocument(document.vaultId));
  const name = getDocumentName(t, document);

  return (
    <SwipeToDelete name={name} onDelete={canDelete && (() => deleteRecord(document.id, name))}>
      <RowGroup>
        <DocumentRow document={document} />
      </RowGroup>
    </SwipeToDelete>
  );
});
