import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';

export function DamagedRow({ onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="warning-outline"
      color="warning"
      title={t('records.damaged.title')}
      subtitle={t('records.damaged.subtitle')}
      onPress={onPress}
    />
  );
}
