import { useTranslation } from 'react-i18next';
import { getDeathMessages } from '../../utils/emergency-plan';
import { formatSections, formatTitles } from '../../utils/share-text';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

/** The body of the dialog before sending. `messages` are already addressed to the invitee. */
export function InvitationReadBack({ fields, messages, clearsEmergencyRights }) {
  const { t } = useTranslation();
  const releasedMessages = messages.filter((message) => message.status === 'released');
  const deathMessages = getDeathMessages(messages);
  return (
    <>
      <AppText variant="button" color="accent" align="center">
        {fields.inviteEmail}
      </AppText>
      <AppText color="supporting" align="center">
        {t(`sharing.confirmSend.level.${fields.level}`, {
          sections: formatSections(t, fields.sections),
        })}
      </AppText>
      {releasedMessages.length > 0 && (
        <Notice
          icon="mail-open-outline"
          message={t('sharing.confirmSend.released', { titles: formatTitles(t, releasedMessages) })}
        />
      )}
      {deathMessages.length > 0 && (
        <Notice
          icon="leaf-outline"
          message={t('sharing.confirmSend.onDeath', { titles: formatTitles(t, deathMessages) })}
        />
      )}
      {clearsEmergencyRights && (
        <Notice color="warning" message={t('sharing.confirmSend.planCleared')} />
      )}
    </>
  );
}
