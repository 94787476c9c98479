import { useTranslation } from 'react-i18next';
import { useConfirm, useErrorDialog } from './use-dialog';
import { useAdapters } from './use-runtime';
import { useToast } from './use-toast';

export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const showError = useErrorDialog();
  return async function copyText(text) {
    try {
      await clipboard.copyText(text);
      showToast(t('records.actions.copied'));
    } catch (error) {
      showError(error);
    }
  };
}

/** Returns `openLink(url, text)`, which offers to copy `text` if no app handles `url`. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const confirm = useConfirm();
  const copyText = useCopyText();
  return async function openLink(url, text) {
    try {
      await linking.openUrl(url);
    } catch {
      const shouldCopy = await confirm({
        icon: 'copy-outline',
        title: t('records.actions.linkFailedTitle'),
        message: t('records.actions.linkFailedMessage', { text }),
        confirmLabel: t('records.actions.copyLink'),
      });
      if (shouldCopy) {
        await copyText(text);
      }
    }
  };
}
