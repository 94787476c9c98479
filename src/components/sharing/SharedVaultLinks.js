import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function SharedVaultLinks({ vault, canAsk }) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSections = vault.sections.length > 0;
  return (
    <RowGroup>
      {canAsk && (
        <ListRow
          icon="hourglass-outline"
          color="teal"
          title={t('emergency.grantee.ask')}
          subtitle={t('emergency.grantee.askHint', { owner: vault.ownerLabel })}
          onPress={() => router.push(`/vault/${vault.id}/access-request`)}
        />
      )}
      {hasSections && (
        <ListRow
          icon="checkmark-done-outline"
          color="violet"
          title={t('sharing.vault.checklist')}
          subtitle={t('sharing.vault.checklistHint')}
          onPress={() => router.push(`/vault/${vault.id}/checklist`)}
        />
      )}
      {hasSections && (
        <ListRow
          icon="download-outline"
          color="info"
          title={t('sharing.vault.export')}
          subtitle={t('sharing.vault.exportHint')}
          onPress={() => router.push(`/vault/${vault.id}/export`)}
        />
      )}
    </RowGroup>
  );
}
