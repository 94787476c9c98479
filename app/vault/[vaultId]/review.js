import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../src/components/common/AppText';
import { EmptyState } from '../../../src/components/common/EmptyState';
import { ListScreen } from '../../../src/components/common/ListScreen';
import { RowGroup } from '../../../src/components/common/RowGroup';
import { ReviewRow } from '../../../src/components/records/ReviewRow';
import { ReadOnlyScreen } from '../../../src/components/records/ReadOnlyScreen';
import { useGoBack } from '../../../src/hooks/use-go-back';
import { useVaultContent } from '../../../src/hooks/use-vault-content';
import { useVault } from '../../../src/hooks/use-vaults';
import { getReviewItems } from '../../../src/utils/review';

export default function ReviewScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const goBack = useGoBack();
  const vault = useVault(vaultId);
  const content = useVaultContent(vaultId);
  const items = getReviewItems(content);

  if (vault?.level !== 'owner') return <ReadOnlyScreen query={content} />;
  return (
    <ListScreen
      title={t('records.review.title')}
      query={content}
      items={items}
      listHeader={
        items.length > 0 && <AppText color="supporting">{t('records.review.instructions')}</AppText>
      }
      renderItem={({ item }) => (
        <RowGroup>
          <ReviewRow vaultId={vaultId} item={item} />
        </RowGroup>
      )}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          color="success"
          title={t('records.review.doneTitle')}
          message={t('records.review.doneMessage')}
          actionLabel={t('common.done')}
          onAction={goBack}
        />
      }
    />
  );
}
