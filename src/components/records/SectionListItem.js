import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteContact } from '../../hooks/use-contacts';
import { useDeleteEntry } from '../../hooks/use-entries';
import { useRecordDeletion } from '../../hooks/use-record-deletion';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { ContactRow } from './ContactRow';
import { EntryRow } from './EntryRow';

/** Renders one item of getSectionItems: a heading, a contact or an entry. */
export function SectionListItem({ vault, section, item }) {
  const { t } = useTranslation();
  const router = useRouter();
  const entryDeletion = useDeleteEntry(vault.id);
  const contactDeletion = useDeleteContact(vault.id);
  const deleteRecord = useRecordDeletion(item.entry ? entryDeletion : contactDeletion);

  if (item.heading) {
    const reorderButton = item.canReorder && vault.canEdit && (
      <Button
        isCompact
        variant="text"
        icon="swap-vertical"
        label={t('records.list.changeOrder')}
        onPress={() => router.navigate(`/vault/${vault.id}/call-order`)}
      />
    );
    return (
      <SectionHeading
        title={t(`records.list.${section}.${item.heading}`)}
        trailing={reorderButton}
      />
    );
  }

  const name = item.entry?.title || item.contact?.name || t('records.damaged.title');
  return (
    <SwipeToDelete
      name={name}
      onDelete={vault.level === 'owner' && (() => deleteRecord(item.id, name))}
    >
      <RowGroup>
        {item.entry ? (
          <EntryRow entry={item.entry} />
        ) : (
          <ContactRow contact={item.contact} position={item.position} />
        )}
      </RowGroup>
    </SwipeToDelete>
  );
}
