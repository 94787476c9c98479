import { Redirect, useLocalSearchParams } from 'expo-router';
import { EditDocumentForm } from '../../../../src/components/documents/EditDocumentForm';
import { NewDocumentForm } from '../../../../src/components/documents/NewDocumentForm';
import { EditorGate } from '../../../../src/components/records/EditorGate';
import { useDocuments } from '../../../../src/hooks/use-documents';
import { useStagedFile } from '../../../../src/hooks/use-staged-file';
import { getSectionRoute } from '../../../../src/utils/sections';

/** Edits the document `?id=`, or else describes the staged file. */
export default function DocumentFormScreen() {
  const { vaultId, id, category } = useLocalSearchParams();
  const documentsQuery = useDocuments(vaultId);
  const stagedFile = useStagedFile();

  if (id) {
    return (
      <EditorGate
        vaultId={vaultId}
        section="documents"
        query={documentsQuery}
        record={documentsQuery.data?.find((document) => document.id === id)}
        renderEditor={(document) => (
          <EditDocumentForm document={document} documentsQuery={documentsQuery} />
        )}
      />
    );
  }
  if (!stagedFile) return <Redirect href={getSectionRoute(vaultId, 'documents')} />;
  return <NewDocumentForm vaultId={vaultId} file={stagedFile} suggestedCategory={category} />;
}
