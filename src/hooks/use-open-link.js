import { useTranslation } from 'react-i18next';
import { useCopyText } from './use-copy-text';
import { useConfirm } from './use-dialog';
import { useAdapters } from './use-runtime';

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
