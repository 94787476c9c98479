import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { useSignOut } from '../../hooks/use-sign-out';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function WrongAccount({ invitation, user }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const signOut = useSignOut();
  return (
    <EmptyState
      icon="swap-horizontal-outline"
      title={t('invitation.wrongAccount.title')}
      message={t('invitation.wrongAccount.message', {
        name: invitation.ownerLabel,
        inviteEmail: invitation.inviteEmail,
        email: user.email,
      })}
      actionLabel={t('invitation.wrongAccount.action')}
      onAction={signOut}
    >
      <Button variant="text" label={t('invitation.wrongAccount.dismiss')} onPress={goBack} />
    </EmptyState>
  );
}
