import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format';
import { getRecordRoute } from '../../utils/record-routes';
import { ListRow } from '../common/ListRow';
import { ReviewButton } from './ReviewButton';

/** A row of a RowGroup, for one item of getReviewItems. */
export function ReviewRow({ vaultId, item: { recordType, record } }) {
  const { t } = useTranslation();
  const router = useRouter();
  const name = record.title ?? record.name ?? t('sections.profile.title');
  return (
    <ListRow
      title={name}
      subtitle={t('records.review.lastChecked', { date: formatDate(record.updatedAt) })}
      trailing={<ReviewButton recordType={recordType} record={record} name={name} />}
      onPress={() => router.navigate(getRecordRoute(vaultId, recordType, record.id))}
    />
  );
}
