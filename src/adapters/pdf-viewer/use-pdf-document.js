import { useEffect, useEffectEvent, useState } from 'react';
import { loadPdf } from './load-pdf';

/** Returns `{ pdfDocument, firstPageAspectRatio }` once the file has loaded, and null before. */
export function usePdfDocument(props) {
  const [loaded, setLoaded] = useState(null);
  // The bridge replaces every function prop on each native render, which must not reload the file.
  const getProps = useEffectEvent(() => props);
  const { password } = props;

  useEffect(() => {
    let loadingTask;
    let isCancelled = false;

    function reportError(error) {
      if (isCancelled) return;
      if (error.name === 'PasswordException') getProps().onPasswordRequired();
      else getProps().onError();
    }

    async function loadDocument() {
      const { getFileSize, readChunk, readResource } = getProps();
      const sizeBytes = await getFileSize();
      if (isCancelled) return;
      loadingTask = loadPdf({
        sizeBytes,
        password,
        readChunk,
        readResource,
        onReadError: reportError,
      });
      const pdfDocument = await loadingTask.promise;
      const { width, height } = (await pdfDocument.getPage(1)).getViewport({ scale: 1 });
      if (isCancelled) return;
      setLoaded({ pdfDocument, firstPageAspectRatio: width / height });
      getProps().onLoad(pdfDocument.numPages);
    }

    loadDocument().catch(reportError);
    return () => {
      isCancelled = true;
      loadingTask?.destroy();
    };
  }, [password]);

  return loaded;
}
