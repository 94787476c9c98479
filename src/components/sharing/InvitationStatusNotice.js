import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useResendInvitation } from '../../hooks/use-shares';
import { useToast } from '../../hooks/use-toast';
import { formatShortDate } from '../../utils/format';
import { getShareStatus, isShareActive } from '../../utils/shares';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const NOTICE_COLORS = { pending: 'info', expired: 'warning', email_failed: 'danger' };

/** Says why a share that is not accepted gives no access, and offers the next step. */
export function InvitationStatusNotice({ share }) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const runAction = useConfirmedAction();
  const resendInvitation = useResendInvitation();
  const status = getShareStatus(share);
  const hasFailedAgain = status === 'email_failed' && resendInvitation.isSuccess;

  async function resend() {
    const { emailStatus } = await resendInvitation.mutateAsync(share.id);
    if (emailStatus === 'sent') showToast(t('sharing.form.sent', { name: share.label }));
  }

  return (
    <Notice
      color={NOTICE_COLORS[status] ?? 'neutral'}
      message={t(`sharing.detail.notice.${hasFailedAgain ? 'email_failed_again' : status}`, {
        name: share.label,
        date: formatShortDate(share.expiresAt),
      })}
    >
      {isShareActive(share) ? (
        <Button
          variant={status === 'pending' ? 'secondary' : 'primary'}
          icon="paper-plane-outline"
          label={t('sharing.detail.resend')}
          isLoading={resendInvitation.isPending}
          onPress={() => runAction({ action: resend })}
        />
      ) : (
        <Button
          icon="person-add-outline"
          label={t('sharing.detail.inviteAgain')}
          onPress={() => router.navigate(`/share/form?id=${share.id}`)}
        />
      )}
    </Notice>
  );
}
