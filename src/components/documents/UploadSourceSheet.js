import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useErrorDialog } from '../../hooks/use-dialog';
import { useAdapters } from '../../hooks/use-runtime';
import { useStagedFileActions } from '../../hooks/use-staged-file';
import { getDocumentsRoute } from '../../utils/documents';
import { OptionSheet } from '../common/OptionSheet';

const SOURCE_ICONS = { camera: 'camera-outline', file: 'folder-outline', photo: 'images-outline' };

/** Asks where the document is, and continues to the scanner or, with a picked file, the form. */
export function UploadSourceSheet({ vaultId, category, onClose }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { pickers } = useAdapters();
  const { stageFile } = useStagedFileActions();
  const showError = useErrorDialog();

  async function openSource(source) {
    if (source === 'camera') {
      router.navigate(getDocumentsRoute(vaultId, 'scan', { category }));
      return;
    }
    try {
      const file = await (source === 'file' ? pickers.pickFile() : pickers.pickPhoto());
      if (!file) return;
      // A photo's name is a serial number, which would mean nothing in the list.
      await stageFile(source === 'file' ? file : { ...file, name: '' });
      router.navigate(getDocumentsRoute(vaultId, 'form', { category }));
    } catch (error) {
      showError(error, t('documents.source.refusedTitle'));
    }
  }

  return (
    <OptionSheet
      opensModal
      title={t('documents.source.title')}
      options={Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
        value: source,
        icon,
        color: 'info',
        label: t(`documents.source.${source}`),
        description: t(`documents.source.${source}Description`),
      }))}
      onSelect={openSource}
      onClose={onClose}
    />
  );
}
