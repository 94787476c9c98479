import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../src/components/common/Screen';
import { RecordDetail } from '../../../../src/components/records/RecordDetail';
import { UnavailableScreen } from '../../../../src/components/records/UnavailableScreen';
import { useContacts, useDeleteContact } from '../../../../src/hooks/use-contacts';
import { describeContact } from '../../../../src/utils/record-descriptions';

export default function ContactDetailScreen() {
  const { t } = useTranslation();
  const { vaultId, id } = useLocalSearchParams();
  const contacts = useContacts(vaultId);
  const deletion = useDeleteContact(vaultId);
  const contact = contacts.data?.find((candidate) => candidate.id === id);

  if (!contact) {
    return deletion.isPending || deletion.isSuccess ? (
      <Screen />
    ) : (
      <UnavailableScreen query={contacts} />
    );
  }
  return (
    <RecordDetail
      recordType="contact"
      record={contact}
      description={contact.isDamaged ? null : describeContact(t, contact)}
      formRoute={`/vault/${vaultId}/contacts/form?id=${id}`}
      deleteMutation={deletion}
    />
  );
}
