import { useTranslation } from 'react-i18next';
import { useShares } from '../../hooks/use-shares';
import { getRecipients } from '../../utils/messages';
import { formatLabels } from '../../utils/share-text';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { DeliveryWarnings } from './DeliveryWarnings';
import { ReleaseRow } from './ReleaseRow';

/** Tells the owner who a message is for and whether it can reach them. */
export function DeliverySummary({ message }) {
  const { t } = useTranslation();
  const { data: shares = [] } = useShares();
  const recipients = getRecipients(message, shares);
  const names = formatLabels(t, recipients);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={names ? t('messages.list.to', { names }) : t('messages.list.noRecipient')}
          subtitle={message.releaseOnDeath && t('messages.list.releaseOnDeath')}
        />
        <ReleaseRow message={message} recipients={recipients} />
      </RowGroup>
      <DeliveryWarnings message={message} shares={shares} />
    </>
  );
}
