import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { getExportFile } from '../services/vault-export';
import { ApiError } from '../utils/api-error';
import { useIsConnected } from './use-connection';
import { useConfirm, useErrorDialog } from './use-dialog';
import { useSaveFile } from './use-save-file';

/** `saveExport({ format, revealAccountNumbers })` shows its own result and never rejects. */
export function useVaultExport(vault) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const confirm = useConfirm();
  const showError = useErrorDialog();
  const { saveFile, ...transfer } = useSaveFile();

  async function saveExport(options) {
    // Failing before the directory picker spares the user a choice that leads nowhere.
    if (!isConnected) throw new ApiError('offline');

    const baseName = t(`export.formats.${options.format}.fileName`, { name: vault.ownerLabel });
    const fileName = await saveFile({
      ...getExportFile(vault.id, options),
      fileName: `${baseName} ${dayjs().format('YYYY-MM-DD')}`,
    });
    if (!fileName) return;
    await confirm({
      icon: 'checkmark-circle-outline',
      color: 'success',
      title: t('export.savedTitle'),
      message: t('export.savedMessage', { fileName }),
      confirmLabel: t('common.done'),
      cancelLabel: null,
    });
  }

  return { ...transfer, saveExport: (options) => saveExport(options).catch(showError) };
}
