import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

export function ReadOnlyBadge() {
  const { t } = useTranslation();
  return <Badge icon="eye" label={t('common.viewOnly')} />;
}
