import { useLocalSearchParams } from 'expo-router';
import { RecordDetail } from '../../../../src/components/records/RecordDetail';
import { useContacts, useDeleteContact } from '../../../../src/hooks/use-contacts';

export default function ContactDetailScreen() {
  const { vaultId, id } = useLocalSearchParams();
  const contacts = useContacts(vaultId);
  const deletion = useDeleteContact(vaultId);
  return (
    <RecordDetail
      vaultId={vaultId}
      recordType="contact"
      recordId={id}
      query={contacts}
      deleteMutation={deletion}
    />
  );
}
