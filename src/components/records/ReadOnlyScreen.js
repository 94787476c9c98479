import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../common/FallbackScreen';

/** Replaces an editor for a user who may not edit the vault. */
export function ReadOnlyScreen({ query }) {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      query={query}
      icon="eye-outline"
      emptyTitle={t('records.form.readOnlyTitle')}
      message={t('records.form.readOnlyMessage')}
    />
  );
}
