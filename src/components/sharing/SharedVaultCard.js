import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveRequests } from '../../hooks/use-access-requests';
import { spacing } from '../../theme';
import { formatVaultAccess } from '../../utils/share-text';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { RequestRow } from '../emergency/RequestRow';

/** Links to Start here as well, so that it is two taps from launch. */
export function SharedVaultCard({ vault }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [request] = useActiveRequests(vault.id);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={vault.ownerLabel} />}
        title={t('sharing.vault.title', { name: vault.ownerLabel })}
        subtitle={formatVaultAccess(t, vault)}
        onPress={() => router.navigate(`/vault/${vault.id}`)}
      />
      {request && <RequestRow vault={vault} request={request} />}
      {vault.sections.length > 0 && (
        <View style={styles.action}>
          <Button
            icon="compass-outline"
            label={t('sharing.vault.startHere')}
            aria-label={t('sharing.shared.startHereLabel', { name: vault.ownerLabel })}
            onPress={() => router.navigate(`/vault/${vault.id}/emergency-summary`)}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  action: { padding: spacing.gutter },
});
