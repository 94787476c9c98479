import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../../src/components/common/FloatingButton';
import { ListScreen } from '../../../../src/components/common/ListScreen';
import { SectionHeading } from '../../../../src/components/common/SectionHeading';
import { CategorySuggestions } from '../../../../src/components/documents/CategorySuggestions';
import { DocumentListItem } from '../../../../src/components/documents/DocumentListItem';
import { DocumentsEmptyState } from '../../../../src/components/documents/DocumentsEmptyState';
import { UploadRow } from '../../../../src/components/documents/UploadRow';
import { UploadSourceSheet } from '../../../../src/components/documents/UploadSourceSheet';
import { ReadOnlyBadge } from '../../../../src/components/records/ReadOnlyBadge';
import { SearchButton } from '../../../../src/components/records/SearchButton';
import { useDocuments } from '../../../../src/hooks/use-documents';
import { useStoredUploadToast, useUploads } from '../../../../src/hooks/use-uploads';
import { useVault } from '../../../../src/hooks/use-vaults';
import { sortDocuments } from '../../../../src/utils/documents';

/** With `?category=`, the screen starts by asking for a document of that category. */
export default function DocumentListScreen() {
  const { t } = useTranslation();
  const { vaultId, category } = useLocalSearchParams();
  const vault = useVault(vaultId);
  const query = useDocuments(vaultId);
  const uploads = useUploads(vaultId, 'document');
  const [sourceRequest, setSourceRequest] = useState(category ? { category } : null);
  const documents = useMemo(() => sortDocuments(query.data ?? []), [query.data]);
  const listRef = useRef(null);
  const newestUploadId = uploads.at(-1)?.id;
  useStoredUploadToast(uploads, documents);

  // Uploads are listed first, so a new one would be out of sight in a scrolled list.
  useEffect(() => {
    if (newestUploadId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestUploadId]);

  const items = [
    ...uploads.filter((upload) => !documents.some(({ id }) => id === upload.id)),
    ...documents,
  ];
  const canAddToList = vault?.canEdit && items.length > 0;
  const startUpload = (selectedCategory) => setSourceRequest({ category: selectedCategory });

  function renderItem({ item }) {
    if (item.status !== 'stored') return <UploadRow upload={item} />;
    return <DocumentListItem document={item} canDelete={vault?.level === 'owner'} />;
  }

  return (
    <>
      <ListScreen
        title={t('documents.title')}
        headerAction={documents.length > 0 && <SearchButton vaultId={vaultId} />}
        listHeader={
          vault &&
          vault.level !== 'owner' &&
          items.length > 0 && (
            <SectionHeading
              title={t('documents.list.sharedBy', { name: vault.ownerLabel })}
              trailing={!vault.canEdit && <ReadOnlyBadge />}
            />
          )
        }
        query={query}
        listProps={{ ref: listRef }}
        items={items}
        renderItem={renderItem}
        emptyState={vault && <DocumentsEmptyState vault={vault} onUpload={startUpload} />}
        listFooter={
          vault?.canEdit &&
          query.data && (
            <CategorySuggestions
              documents={items.map((item) => item.fields ?? item)}
              onSelect={startUpload}
            />
          )
        }
        floatingButton={
          canAddToList && (
            <FloatingButton
              icon="cloud-upload-outline"
              label={t('documents.list.upload')}
              onPress={startUpload}
            />
          )
        }
      />
      {sourceRequest && vault?.canEdit && (
        <UploadSourceSheet
          vaultId={vaultId}
          category={sourceRequest.category}
          onClose={() => setSourceRequest(null)}
        />
      )}
    </>
  );
}
