import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ContactEditor } from '../../../../src/components/records/ContactEditor';
import { EditorGate } from '../../../../src/components/records/EditorGate';
import { useContacts } from '../../../../src/hooks/use-contacts';
import { useAdapters } from '../../../../src/hooks/use-runtime';
import { createBlankContact } from '../../../../src/utils/contacts';

export default function ContactFormScreen() {
  const { vaultId, id, section, kind } = useLocalSearchParams();
  const { crypto } = useAdapters();
  const contacts = useContacts(vaultId);
  const [newId] = useState(() => crypto.createId());
  const contact = id
    ? contacts.data?.find((candidate) => candidate.id === id && !candidate.isDamaged)
    : createBlankContact({ id: newId, section, kind }, contacts.data);

  return (
    <EditorGate
      vaultId={vaultId}
      query={contacts}
      record={contact}
      renderEditor={(record) => (
        <ContactEditor vaultId={vaultId} contact={record} contactsQuery={contacts} />
      )}
    />
  );
}
