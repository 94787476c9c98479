import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { createScanPdf } from '../utils/scan-pdf';
import { useAdapters } from './use-runtime';
import { useStagedFileActions } from './use-staged-file';

/** The pages `{ id, uri, width, height }` of a scan. Their files are deleted on unmount. */
export function useScanPages({ onCameraDenied }) {
  const { files, pickers, scanner, crypto, crashReporter } = useAdapters();
  const { stageFile } = useStagedFileActions();
  const [pages, setPages] = useState([]);
  const operation = useMutation({ mutationFn: (runOperation) => runOperation() });

  const deleteFile = ({ uri }) => files.deleteFile(uri).catch(crashReporter.captureError);
  const deletePageFiles = useEffectEvent(() => pages.forEach(deleteFile));
  useEffect(() => () => deletePageFiles(), []);

  function storeImage(image, replacedPage) {
    const page = { ...image, id: replacedPage?.id ?? crypto.createId() };
    setPages((current) =>
      replacedPage
        ? current.map((item) => (item.id === page.id ? page : item))
        : [...current, page],
    );
    if (replacedPage) deleteFile(replacedPage);
  }

  async function addPhoto(photo, replacedPage) {
    if (!photo) return;
    try {
      storeImage(await scanner.createPage(photo.uri), replacedPage);
    } finally {
      deleteFile(photo);
    }
  }

  async function capturePage(replacedPage) {
    if (await pickers.requestCameraPermission())
      await addPhoto(await pickers.takePhoto(), replacedPage);
    else onCameraDenied();
  }

  async function stagePdf() {
    const images = await Promise.all(
      pages.map(async (page) => ({ ...page, jpegBytes: await files.readBytes(page.uri) })),
    );
    await stageFile({
      uri: await files.writeTemporaryFile(createScanPdf(images), 'pdf'),
      name: '',
    });
  }

  return {
    pages,
    isBusy: operation.isPending,
    error: operation.error,
    capturePage: (replacedPage) => operation.mutate(() => capturePage(replacedPage)),
    pickPage: () => operation.mutate(async () => addPhoto(await pickers.pickPhoto())),
    rotatePage: (page) =>
      operation.mutate(async () => storeImage(await scanner.rotatePage(page.uri), page)),
    stagePdf: (onSuccess) => operation.mutate(stagePdf, { onSuccess }),

    movePageUp(index) {
      const [previousPage, page] = pages.slice(index - 1, index + 1);
      setPages([...pages.slice(0, index - 1), page, previousPage, ...pages.slice(index + 1)]);
    },

    removePage(page) {
      setPages((current) => current.filter(({ id }) => id !== page.id));
      operation.reset();
      deleteFile(page);
    },
  };
}
