import { useLocalSearchParams } from 'expo-router';
import { DocumentDetail } from '../../../../src/components/documents/DocumentDetail';
import { DocumentGate } from '../../../../src/components/documents/DocumentGate';

export default function DocumentDetailScreen() {
  const { vaultId, id } = useLocalSearchParams();
  return (
    <DocumentGate vaultId={vaultId} documentId={id}>
      {(document) => <DocumentDetail document={document} />}
    </DocumentGate>
  );
}
