import { Redirect, useLocalSearchParams } from 'expo-router';
import { DocumentGate } from '../../../../src/components/documents/DocumentGate';
import { EditDocumentForm } from '../../../../src/components/documents/EditDocumentForm';
import { NewDocumentForm } from '../../../../src/components/documents/NewDocumentForm';
import { useStagedFile } from '../../../../src/hooks/use-staged-file';
import { getSectionRoute } from '../../../../src/utils/sections';

/** Edits the document `?id=`, or else describes the staged file. */
export default function DocumentFormScreen() {
  const { vaultId, id, category } = useLocalSearchParams();
  const stagedFile = useStagedFile();

  if (id) {
    return (
      <DocumentGate vaultId={vaultId} documentId={id}>
        {(document) => <EditDocumentForm document={document} />}
      </DocumentGate>
    );
  }
  if (!stagedFile) return <Redirect href={getSectionRoute(vaultId, 'documents')} />;
  return <NewDocumentForm vaultId={vaultId} file={stagedFile} suggestedCategory={category} />;
}
