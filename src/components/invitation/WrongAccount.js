import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { useSignOut } from '../../hooks/use-sign-out';
import { Button } from '../common/Button';
import { DetailField } from '../common/DetailField';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';

export function WrongAccount({ invitation, user }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const signOut = useSignOut();
  return (
    <>
      <EmptyState
        icon="swap-horizontal-outline"
        title={t('invitation.wrongAccount.title')}
        message={t('invitation.wrongAccount.message', { name: invitation.ownerLabel })}
      />
      <RowGroup>
        <DetailField
          label={t('invitation.wrongAccount.inviteEmail')}
          value={invitation.inviteEmail}
          valueVariant="bodyStrong"
        />
        <DetailField label={t('invitation.wrongAccount.email')} value={user.email} />
      </RowGroup>
      <Button label={t('invitation.wrongAccount.action')} onPress={signOut} />
      <Button variant="secondary" label={t('invitation.wrongAccount.dismiss')} onPress={goBack} />
    </>
  );
}
