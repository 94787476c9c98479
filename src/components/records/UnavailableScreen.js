import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { ScrollScreen } from '../common/ScrollScreen';

/** Stands in for a screen whose content is loading, failed to load, or is missing or read-only. */
export function UnavailableScreen({ query, isReadOnly = false }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScrollScreen>
      <QueryState query={query}>
        <EmptyState
          icon={isReadOnly ? 'eye-outline' : 'help-circle-outline'}
          title={t(isReadOnly ? 'records.form.readOnlyTitle' : 'records.detail.missingTitle')}
          message={t(isReadOnly ? 'records.form.readOnlyMessage' : 'records.detail.missingMessage')}
          actionLabel={t('records.detail.goBack')}
          onAction={goBack}
        />
      </QueryState>
    </ScrollScreen>
  );
}
