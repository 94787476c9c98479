import { useLocalSearchParams } from 'expo-router';
import { DocumentGate } from '../../../../src/components/documents/DocumentGate';
import { DocumentViewer } from '../../../../src/components/documents/DocumentViewer';
import { StagedFileViewer } from '../../../../src/components/documents/StagedFileViewer';
import { useStagedFile } from '../../../../src/hooks/use-staged-file';

/** Shows the document `?id=`, or else the staged file. */
export default function DocumentViewerScreen() {
  const { vaultId, id } = useLocalSearchParams();
  const stagedFile = useStagedFile();

  if (!id && stagedFile) return <StagedFileViewer file={stagedFile} />;
  return (
    <DocumentGate vaultId={vaultId} documentId={id}>
      {(document) => <DocumentViewer key={document.id} document={document} />}
    </DocumentGate>
  );
}
