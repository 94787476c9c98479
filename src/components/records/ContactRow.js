import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getContactRoleText } from '../../utils/contacts';
import { getPhoneUrl } from '../../utils/links';
import { getRecordRoute } from '../../utils/record-routes';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { CallButton } from './CallButton';
import { DamagedRow } from './DamagedRow';

/** A row of a RowGroup. `position` is the contact's number in the call list. */
export function ContactRow({ contact, position }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openContact = () => router.navigate(getRecordRoute(contact.vaultId, 'contact', contact.id));

  if (contact.isDamaged) return <DamagedRow onPress={openContact} />;
  return (
    <ListRow
      position={position}
      leading={position ? undefined : <Avatar name={contact.name} size={44} />}
      title={contact.name}
      subtitle={getContactRoleText(t, contact)}
      trailing={
        getPhoneUrl(contact.phone) && <CallButton name={contact.name} phone={contact.phone} />
      }
      onPress={openContact}
    />
  );
}
