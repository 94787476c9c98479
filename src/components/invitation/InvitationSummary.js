import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../utils/format';
import { formatSections } from '../../utils/share-text';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SummaryCard } from '../common/SummaryCard';

export function InvitationSummary({ invitation }) {
  const { t } = useTranslation();
  const { ownerLabel: name, level } = invitation;
  return (
    <>
      <SummaryCard
        icon="mail-open-outline"
        title={t('invitation.heading', { name })}
        message={t('invitation.introduction', { name })}
      />
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t(`sharing.level.${level}`)}
          subtitle={t(`invitation.level.${level}`, {
            name,
            sections: formatSections(t, invitation.sections),
          })}
        />
        <ListRow
          icon="time-outline"
          color="info"
          title={t('invitation.validUntil', { date: formatShortDate(invitation.expiresAt) })}
          subtitle={t('invitation.sentTo', { email: invitation.inviteEmail })}
        />
      </RowGroup>
    </>
  );
}
