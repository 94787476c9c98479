import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Personal messages are a link, never an entry, since every view-level grantee reads entries. */
export function MessagesLink() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RowGroup>
      <ListRow
        icon="mail-outline"
        title={t('records.list.messagesTitle')}
        subtitle={t('records.list.messagesSubtitle')}
        onPress={() => router.dismissTo('/messages')}
      />
    </RowGroup>
  );
}
