import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useAdapters } from '../../hooks/use-runtime';
import { useTheme } from '../../hooks/use-theme';
import { PDF_MIME_TYPE } from '../../utils/file-types';
import { MIN_ZOOM } from '../../utils/zoom';
import { EmptyState } from '../common/EmptyState';
import { ImageViewer } from './ImageViewer';
import { OpeningIndicator } from './OpeningIndicator';
import { PdfPasswordDialog } from './PdfPasswordDialog';
import { ViewerMessage } from './ViewerMessage';
import { ViewerToolbar } from './ViewerToolbar';

/** Shows the PDF or image at `uri`, with its page number and zoom controls. */
export function FileViewer({ uri, mimeType, name }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfViewer } = useAdapters();
  const [status, setStatus] = useState('loading');
  const [pageCount, setPageCount] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [attempt, setAttempt] = useState({ count: 0, password: null });
  useAnnouncement(status === 'failed' ? t('documents.viewer.damagedTitle') : null);

  const handleError = useCallback(() => setStatus('failed'), []);
  const handleLoad = useCallback((loadedPageCount) => {
    setPageCount(loadedPageCount);
    setStatus('loaded');
  }, []);

  function submitPassword(password) {
    setAttempt({ count: attempt.count + 1, password });
    setStatus('loading');
  }

  if (status === 'failed') {
    return (
      <ViewerMessage>
        <EmptyState
          icon="alert-circle-outline"
          color="warning"
          title={t('documents.viewer.damagedTitle')}
          message={t('documents.viewer.damagedMessage')}
        />
      </ViewerMessage>
    );
  }

  const viewerProps = { uri, name, zoom, onZoomChange: setZoom, onError: handleError };
  return (
    <>
      <View style={styles.pages}>
        {mimeType === PDF_MIME_TYPE ? (
          <PdfViewer
            key={attempt.count}
            {...viewerProps}
            password={attempt.password}
            backgroundColor={colors.page}
            pageErrorText={t('documents.viewer.pageDamaged')}
            onLoad={handleLoad}
            onPageChange={setPageNumber}
            onPasswordRequired={() => setStatus('locked')}
          />
        ) : (
          <ImageViewer {...viewerProps} onLoad={() => handleLoad(null)} />
        )}
        {status === 'loading' && <OpeningIndicator />}
      </View>
      <ViewerToolbar
        isEnabled={status === 'loaded'}
        pageNumber={pageNumber}
        pageCount={pageCount}
        zoom={zoom}
        onZoomChange={setZoom}
      />
      {status === 'locked' && (
        <PdfPasswordDialog rejectedPassword={attempt.password} onSubmit={submitPassword} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
