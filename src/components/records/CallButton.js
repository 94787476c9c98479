import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/use-open-link';
import { getPhoneUrl } from '../../utils/links';
import { IconButton } from '../common/IconButton';

/** Renders nothing unless `phone` holds a number. */
export function CallButton({ name, phone }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = getPhoneUrl(phone);
  return (
    url && (
      <IconButton
        variant="tinted"
        icon="call"
        label={t('records.actions.call', { name })}
        onPress={() => openLink(url, phone)}
      />
    )
  );
}
