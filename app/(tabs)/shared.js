import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { ListScreen } from '../../src/components/common/ListScreen';
import { InvitationCard } from '../../src/components/invitation/InvitationCard';
import { RevokedVaultCard } from '../../src/components/sharing/RevokedVaultCard';
import { SharedVaultCard } from '../../src/components/sharing/SharedVaultCard';
import { useInvitations } from '../../src/hooks/use-invitations';
import { useRefresh, useRefreshOnFocus } from '../../src/hooks/use-refresh';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useVaults } from '../../src/hooks/use-vaults';

function renderVault({ item: vault }) {
  return vault.status === 'active' ? (
    <SharedVaultCard vault={vault} />
  ) : (
    <RevokedVaultCard vault={vault} />
  );
}

export default function SharedWithMeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const vaults = useVaults();
  const invitations = useInvitations().data ?? [];
  const { isRefreshing, refresh } = useRefresh();
  useRefreshOnFocus();

  const emptyState = (
    <EmptyState
      icon="albums-outline"
      title={t('sharing.shared.emptyTitle')}
      message={t('sharing.shared.emptyMessage', { email: user.email })}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('sharing.shared.emptyAction')}
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </EmptyState>
  );
  const invitationCards = invitations.map((invitation) => (
    <InvitationCard key={invitation.shareId} invitation={invitation} />
  ));

  return (
    <ListScreen
      isTab
      title={t('sharing.shared.title')}
      query={vaults}
      items={vaults.data?.filter(({ level }) => level !== 'owner') ?? []}
      renderItem={renderVault}
      listHeader={invitations.length > 0 && <>{invitationCards}</>}
      emptyState={invitations.length === 0 && emptyState}
    />
  );
}
