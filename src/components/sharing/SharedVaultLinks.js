import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function SharedVaultLinks({ vault, canAsk }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RowGroup>
      {canAsk && (
        <ListRow
          icon="hourglass-outline"
          color="teal"
          title={t('emergency.grantee.ask')}
          subtitle={t('emergency.grantee.askHint', { owner: vault.ownerLabel })}
          onPress={() => router.navigate(`/vault/${vault.id}/access-request`)}
        />
      )}
      {vault.sections.length > 0 && (
        <ListRow
          icon="download-outline"
          color="info"
          title={t('sharing.vault.export')}
          subtitle={t('sharing.vault.exportHint')}
          onPress={() => router.navigate(`/vault/${vault.id}/export`)}
        />
      )}
    </RowGroup>
  );
}
