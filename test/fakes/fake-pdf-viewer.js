import { useEffect } from 'react';
import { Text } from 'react-native';

/** Loads a file that starts with a PDF header as one page, and shows the number of its bytes. */
export function createFakePdfViewer({ files }) {
  return function FakePdfViewer({ uri, onLoad, onError }) {
    const bytes = files.temporaryFiles.get(uri);
    const isPdf = bytes?.subarray(0, 1024).includes('%PDF-') ?? false;

    useEffect(() => {
      if (isPdf) onLoad(1);
      else onError();
    }, [isPdf, onLoad, onError]);

    return isPdf ? <Text>{`PDF of ${bytes.length} bytes`}</Text> : null;
  };
}
