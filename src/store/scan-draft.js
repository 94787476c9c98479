import { createEncryptedFiles } from './encrypted-files';

/**
 * The pages `{ id, uri, width, height }` of an unfinished scan, kept encrypted: a phone with little
 * memory terminates the app while its camera is open. The image of an `id` never changes.
 */
export function createScanDraft(runtime, vaultId) {
  const { accountStorage } = runtime;
  const storageKey = `vault/${vaultId}/documents/drafts/scan`;
  const pageFiles = createEncryptedFiles(runtime, `scan.${vaultId}.`);

  return {
    async save(pages) {
      const savedIds = await pageFiles.listNames();
      const newPages = pages.filter(({ id }) => !savedIds.includes(id));
      const removedIds = savedIds.filter((savedId) => !pages.some(({ id }) => id === savedId));
      await Promise.all(newPages.map(({ id, uri }) => pageFiles.write(id, uri)));
      await accountStorage.write(storageKey, pages);
      await Promise.all(removedIds.map(pageFiles.remove));
    },

    /** Resolves with the saved pages, each with a new temporary file. */
    async restore() {
      const pages = (await accountStorage.read(storageKey)) ?? [];
      return Promise.all(
        pages.map(async (page) => ({ ...page, uri: await pageFiles.decrypt(page.id, 'jpg') })),
      );
    },
  };
}
