import { useTranslation } from 'react-i18next';
import { useAdapters } from './use-runtime';
import { useToast } from './use-toast';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  return async function copyText(text) {
    await clipboard.copyText(text);
    showToast(t('common.copied'));
  };
}
