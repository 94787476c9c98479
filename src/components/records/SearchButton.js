import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';

export function SearchButton({ vaultId, ...buttonProps }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      icon="search"
      label={t('records.search.title')}
      onPress={() => router.navigate(`/vault/${vaultId}/search`)}
      {...buttonProps}
    />
  );
}
