import { useTranslation } from 'react-i18next';
import { useOfflineStatus } from '../../hooks/use-offline-files';
import { useRuntime } from '../../hooks/use-runtime';
import { isAlwaysOffline } from '../../utils/documents';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';
import { OFFLINE_STATUS_APPEARANCE } from './offline-status-appearance';

const TOGGLE_DESCRIPTION_KEYS = {
  saved: 'documents.offline.savedDescription',
  pending: 'documents.offline.pending',
  failed: 'documents.offline.failedDescription',
  none: 'documents.offline.noneDescription',
};

/** A row of a RowGroup: a switch, or only the status for a category that is always kept. */
export function OfflineCopySetting({ document }) {
  const { t } = useTranslation();
  const { offlineFiles } = useRuntime();
  const status = useOfflineStatus(document);

  if (isAlwaysOffline(document)) {
    return (
      <ListRow
        {...OFFLINE_STATUS_APPEARANCE[status]}
        title={t(`documents.offline.${status}`)}
        subtitle={t(`documents.offline.${status === 'failed' ? 'failed' : 'always'}Description`)}
      />
    );
  }
  return (
    <Toggle
      label={t('documents.offline.keep')}
      description={t(TOGGLE_DESCRIPTION_KEYS[status])}
      value={status !== 'none'}
      onChange={(isRequested) => offlineFiles.setRequested(document, isRequested)}
    />
  );
}
