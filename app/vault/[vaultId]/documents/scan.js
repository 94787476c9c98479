import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../src/components/common/Button';
import { EmptyState } from '../../../../src/components/common/EmptyState';
import { ListScreen } from '../../../../src/components/common/ListScreen';
import { Notice } from '../../../../src/components/common/Notice';
import { ScanFooter } from '../../../../src/components/documents/ScanFooter';
import { ScanPageCard } from '../../../../src/components/documents/ScanPageCard';
import { useConfirm } from '../../../../src/hooks/use-dialog';
import { useDiscardGuard } from '../../../../src/hooks/use-discard-guard';
import { useAdapters } from '../../../../src/hooks/use-runtime';
import { useScanPages } from '../../../../src/hooks/use-scan-pages';
import { getDocumentsRoute } from '../../../../src/utils/documents';

export default function DocumentScanScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { vaultId, category } = useLocalSearchParams();
  const { linking } = useAdapters();
  const confirm = useConfirm();
  const scan = useScanPages({ vaultId, onCameraDenied: offerSettings });
  const hasPages = scan.pages.length > 0;
  const leaveScreen = useDiscardGuard(hasPages, scan.clearDraft);
  const listRef = useRef(null);
  const shownPageCountRef = useRef(0);

  async function offerSettings() {
    const isConfirmed = await confirm({
      icon: 'camera-outline',
      color: 'info',
      title: t('documents.scan.cameraDeniedTitle'),
      message: t('documents.scan.cameraDeniedMessage'),
      confirmLabel: t('documents.scan.openSettings'),
    });
    if (isConfirmed) await linking.openSettings();
  }

  function revealNewPage(_width, contentHeight) {
    if (shownPageCountRef.current > 0 && scan.pages.length > shownPageCountRef.current) {
      listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
    }
    shownPageCountRef.current = scan.pages.length;
  }

  function openForm() {
    leaveScreen(() => router.replace(getDocumentsRoute(vaultId, 'form', { category })));
  }

  return (
    <ListScreen
      isModal
      title={t('documents.scan.title')}
      hasOfflineBanner={false}
      isRefreshable={false}
      items={scan.pages}
      renderItem={({ item, index }) => <ScanPageCard scan={scan} page={item} index={index} />}
      listProps={{ ref: listRef, onContentSizeChange: revealNewPage }}
      listHeader={
        hasPages && (
          <Notice
            color="info"
            message={t(scan.isRestored ? 'documents.scan.restored' : 'documents.scan.hint')}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="camera-outline"
          color="info"
          title={t('documents.scan.emptyTitle')}
          message={t('documents.scan.emptyMessage')}
        />
      }
      listFooter={
        <Button
          isCompact
          variant="text"
          icon="images-outline"
          label={t('documents.scan.fromPhotos')}
          isDisabled={scan.isBusy}
          onPress={scan.pickPage}
        />
      }
      footer={<ScanFooter scan={scan} onFinish={() => scan.stagePdf(openForm)} />}
    />
  );
}
