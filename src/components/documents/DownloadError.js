import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../hooks/use-connection';
import { useRuntime } from '../../hooks/use-runtime';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Notice } from '../common/Notice';
import { ViewerMessage } from './ViewerMessage';

/** Says why the file did not load and where the paper is. Retries when the connection returns. */
export function DownloadError({ document, error, onRetry }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { connectionStore } = useRuntime();
  const retry = useEffectEvent(onRetry);

  useEffect(
    () =>
      connectionStore.subscribe((connection, previous) => {
        if (connection.isConnected && !previous.isConnected) retry();
      }),
    [connectionStore],
  );

  return (
    <ViewerMessage>
      {isConnected ? (
        <ErrorState title={t('documents.viewer.loadErrorTitle')} error={error} onRetry={onRetry} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          color="warning"
          title={t('documents.viewer.offlineTitle')}
          message={t('documents.viewer.offlineMessage')}
        />
      )}
      {Boolean(document.originalLocation) && (
        <Notice
          color="info"
          icon="location-outline"
          title={t('documents.fields.originalLocation')}
          message={document.originalLocation}
        />
      )}
    </ViewerMessage>
  );
}
