import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/use-open-link';
import { getEmailUrl, getPhoneUrl, getWebsiteUrl } from '../../utils/links';
import { DetailField } from '../common/DetailField';
import { MaskedField } from './MaskedField';

const LINK_FIELDS = {
  phone: { getUrl: getPhoneUrl, icon: 'call-outline', labelKey: 'records.actions.call' },
  email: { getUrl: getEmailUrl, icon: 'mail-outline', labelKey: 'records.actions.email' },
  website: { getUrl: getWebsiteUrl, icon: 'open-outline', labelKey: 'records.actions.openWebsite' },
};

/** One filled field of an entry or a contact. `name` is whom its phone or email reaches. */
export function RecordField({ field, label, value, name }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  if (field === 'accountRef') return <MaskedField label={label} value={value} />;
  const link = LINK_FIELDS[field];
  const url = link?.getUrl(value);
  const action = url
    ? { icon: link.icon, label: t(link.labelKey, { name }), onPress: () => openLink(url, value) }
    : undefined;
  return <DetailField label={label} value={value} action={action} />;
}
