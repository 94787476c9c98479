import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../src/components/common/ErrorState';
import { ListSkeleton } from '../src/components/common/ListSkeleton';
import { Notice } from '../src/components/common/Notice';
import { ScrollScreen } from '../src/components/common/ScrollScreen';
import { AnswerButtons } from '../src/components/invitation/AnswerButtons';
import { InvitationOutcome } from '../src/components/invitation/InvitationOutcome';
import { InvitationSummary } from '../src/components/invitation/InvitationSummary';
import { SignInButtons } from '../src/components/invitation/SignInButtons';
import { WrongAccount } from '../src/components/invitation/WrongAccount';
import { useInvitation } from '../src/hooks/use-invitations';
import { usePendingInvitation } from '../src/hooks/use-pending-invitation';
import { useCurrentUser } from '../src/hooks/use-session';
import { getInvitationState } from '../src/utils/invitations';

export default function InvitationScreen() {
  const { t } = useTranslation();
  const { token, shareId } = useLocalSearchParams();
  const reference = token ? { token } : { shareId };
  const user = useCurrentUser();
  const query = useInvitation(reference);
  const invitation = query.data;
  const state = getInvitationState(query, user);
  usePendingInvitation(token, !user && (state === 'signed_out' || state === 'loading'));

  function renderContent() {
    switch (state) {
      case 'loading':
        return query.error && !query.isFetching ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <ListSkeleton rowCount={2} />
        );
      case 'acceptable':
        return <InvitationSummary invitation={invitation} />;
      case 'signed_out':
        return (
          <>
            <InvitationSummary invitation={invitation} />
            <Notice message={t('invitation.signedOut.notice')} />
          </>
        );
      case 'wrong_account':
        return <WrongAccount invitation={invitation} user={user} />;
      default:
        return <InvitationOutcome outcome={state} invitation={invitation} user={user} />;
    }
  }

  function renderFooter() {
    if (state === 'signed_out') return <SignInButtons email={invitation.inviteEmail} />;
    if (state === 'acceptable') {
      return <AnswerButtons invitation={invitation} reference={reference} />;
    }
    return null;
  }

  return (
    <ScrollScreen
      isModal
      title={t('invitation.title')}
      hasOfflineBanner={false}
      footer={renderFooter()}
    >
      {renderContent()}
    </ScrollScreen>
  );
}
