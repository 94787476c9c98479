import { useTranslation } from 'react-i18next';
import { getShareStatus } from '../../utils/shares';
import { Badge } from '../common/Badge';

const STATUS_APPEARANCE = {
  accepted: { icon: 'checkmark-circle', color: 'success' },
  pending: { icon: 'mail', color: 'info' },
  expired: { icon: 'time', color: 'warning' },
  email_failed: { icon: 'alert-circle', color: 'danger' },
  declined: { icon: 'close-circle', color: 'neutral' },
  revoked: { icon: 'lock-closed', color: 'neutral' },
  left: { icon: 'exit', color: 'neutral' },
};

export function ShareStatusBadge({ share }) {
  const { t } = useTranslation();
  const status = getShareStatus(share);
  return <Badge label={t(`sharing.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
