import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { createScanDraft } from '../store/scan-draft';
import { createScanPdf } from '../utils/scan-pdf';
import { useRuntime } from './use-runtime';
import { useStagedFileActions } from './use-staged-file';

/**
 * The pages `{ id, uri, width, height }` of a scan, restored from its draft on mount. Operations
 * must not overlap, so their controls are disabled while `isBusy`.
 */
export function useScanPages({ vaultId, onCameraDenied }) {
  const runtime = useRuntime();
  const { files, pickers, scanner, crypto, crashReporter } = runtime.adapters;
  const { stageFile } = useStagedFileActions();
  const [draft] = useState(() => createScanDraft(runtime, vaultId));
  const [pages, setPages] = useState([]);
  const [isRestored, setIsRestored] = useState(false);
  const {
    mutate: runOperation,
    isPending,
    error,
  } = useMutation({ mutationFn: (operation) => operation() });

  const deleteFile = ({ uri }) => files.deleteFile(uri).catch(crashReporter.captureError);
  const saveDraft = (draftPages) => draft.save(draftPages).catch(crashReporter.captureError);
  const deletePageFiles = useEffectEvent(() => pages.forEach(deleteFile));

  useEffect(() => {
    runOperation(async () => {
      const restoredPages = await draft.restore();
      setPages(restoredPages);
      setIsRestored(restoredPages.length > 0);
    });
    return () => deletePageFiles();
  }, [draft, runOperation]);

  async function updatePages(nextPages) {
    setPages(nextPages);
    pages.filter((page) => !nextPages.includes(page)).forEach(deleteFile);
    await saveDraft(nextPages);
  }

  function storeImage(image, index) {
    const page = { ...image, id: crypto.createId() };
    return updatePages([...pages.slice(0, index), page, ...pages.slice(index + 1)]);
  }

  async function addPhoto(photo, index = pages.length) {
    if (!photo) return;
    try {
      await storeImage(await scanner.createPage(photo.uri), index);
    } finally {
      deleteFile(photo);
    }
  }

  async function capturePage(index) {
    if (await pickers.requestCameraPermission()) await addPhoto(await pickers.takePhoto(), index);
    else onCameraDenied();
  }

  function movePageUp(index) {
    const [previousPage, page] = pages.slice(index - 1, index + 1);
    return updatePages([
      ...pages.slice(0, index - 1),
      page,
      previousPage,
      ...pages.slice(index + 1),
    ]);
  }

  async function stagePdf() {
    const images = await Promise.all(
      pages.map(async (page) => ({ ...page, jpegBytes: await files.readBytes(page.uri) })),
    );
    const uri = await files.writeTemporaryFile(createScanPdf(images), 'pdf');
    await stageFile({ uri, name: '' });
    await saveDraft([]);
  }

  return {
    pages,
    isRestored,
    error,
    isBusy: isPending,
    /** Replaces the page at `index`, or without one adds a page. */
    capturePage: (index) => runOperation(() => capturePage(index)),
    pickPage: () => runOperation(async () => addPhoto(await pickers.pickPhoto())),
    rotatePage: (index) =>
      runOperation(async () => storeImage(await scanner.rotatePage(pages[index].uri), index)),
    movePageUp: (index) => runOperation(() => movePageUp(index)),
    removePage: (index) =>
      runOperation(() => updatePages(pages.filter((page) => page !== pages[index]))),
    stagePdf: (onSuccess) => runOperation(stagePdf, { onSuccess }),
    clearDraft: () => saveDraft([]),
  };
}
