import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { FileViewer } from './FileViewer';

export function StagedFileViewer({ file }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const title = t('documents.viewer.previewTitle');

  return (
    <Screen
      title={title}
      hasOfflineBanner={false}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <FileViewer uri={file.uri} mimeType={file.mimeType} name={title} />
    </Screen>
  );
}
