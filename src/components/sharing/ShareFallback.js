import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { ScrollScreen } from '../common/ScrollScreen';

/** Replaces a screen while its lists load, or when its share is not among them. */
export function ShareFallback({ query, ...screenProps }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollScreen {...screenProps}>
      <QueryState query={query}>
        <EmptyState
          icon="people-outline"
          title={t('sharing.detail.missingTitle')}
          message={t('sharing.detail.missingMessage')}
          actionLabel={t('sharing.detail.missingAction')}
          onAction={() => router.dismissTo('/sharing')}
        />
      </QueryState>
    </ScrollScreen>
  );
}
