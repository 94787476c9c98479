import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

const OUTCOME_APPEARANCE = {
  accepted: { icon: 'checkmark-circle-outline', color: 'success' },
  expired: { icon: 'time-outline', color: 'warning' },
  declined: { icon: 'close-circle-outline', color: 'neutral' },
  revoked: { icon: 'lock-closed-outline', color: 'accent' },
  invalid: { icon: 'unlink-outline', color: 'warning' },
};

/** An invitation that can no longer be answered. `invitation` is undefined for `invalid`. */
export function InvitationOutcome({ outcome, invitation, user }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      {...OUTCOME_APPEARANCE[outcome]}
      title={t(`invitation.outcome.${outcome}.title`)}
      message={t(`invitation.outcome.${outcome}.message`, { name: invitation?.ownerLabel })}
      actionLabel={t(user ? 'invitation.openShared' : 'invitation.signIn')}
      onAction={() => router.dismissTo(user ? '/shared' : '/sign-in')}
    />
  );
}
