import { useTranslation } from 'react-i18next';
import { useVault } from '../../hooks/use-vaults';
import { isReviewDue } from '../../utils/review';
import { Notice } from '../common/Notice';
import { ReviewButton } from './ReviewButton';

/** Tells every reader that a record may be out of date; the owner can confirm it here. */
export function ReviewNotice({ recordType, record, name }) {
  const { t } = useTranslation();
  const isOwner = useVault(record.vaultId)?.level === 'owner';
  return (
    isReviewDue(record) && (
      <Notice icon="time-outline" color="info" message={t('records.review.due')}>
        {isOwner && <ReviewButton recordType={recordType} record={record} name={name} />}
      </Notice>
    )
  );
}
