import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useLeaveVault } from '../../hooks/use-vaults';
import { sizes } from '../../theme';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function RevokedVaultCard({ vault }) {
  const { t } = useTranslation();
  const router = useRouter();
  const runAction = useConfirmedAction();
  const leaveVault = useLeaveVault(vault.id);
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconTile isRound icon="lock-closed-outline" color="neutral" size={sizes.target} />
        }
        title={t('sharing.vault.title', { name: vault.ownerLabel })}
        subtitle={t('sharing.accessRemoved.title')}
        onPress={() => router.navigate(`/vault/${vault.id}`)}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('sharing.shared.dismiss')}
            aria-label={t('sharing.shared.dismissLabel', { name: vault.ownerLabel })}
            isLoading={leaveVault.isPending}
            onPress={() => runAction({ action: () => leaveVault.mutateAsync() })}
          />
        }
      />
    </RowGroup>
  );
}
