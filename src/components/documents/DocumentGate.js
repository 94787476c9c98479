import { useDocuments } from '../../hooks/use-documents';
import { FallbackScreen } from '../common/FallbackScreen';

/** Renders `children(document)` while the document is in the cached list. */
export function DocumentGate({ vaultId, documentId, children }) {
  const query = useDocuments(vaultId);
  const document = query.data?.find(({ id }) => id === documentId);
  return document ? children(document) : <FallbackScreen query={query} />;
}
