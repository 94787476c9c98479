import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { Notice } from '../common/Notice';

const RECORD_LIMITS = { entry: 2000, contact: 1000 };

/** Warns before anything is typed that the server will refuse another record. */
export function LimitNotice({ recordType, recordCount }) {
  const { t } = useTranslation();
  const limit = RECORD_LIMITS[recordType];
  return (
    recordCount >= limit && (
      <Notice
        isAlert
        color="warning"
        message={t(`records.form.limit.${recordType}`, { limit: formatNumber(limit) })}
      />
    )
  );
}
