import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTheme } from '../../hooks/use-theme';
import { formatFileSize } from '../../utils/format';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** An export is streamed without a length, so its progress is a size and not a share. */
export function ExportProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(t('export.preparing'));

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
          title={t('export.preparing')}
          subtitle={
            progress && t('export.progress', { size: formatFileSize(progress.loadedBytes) })
          }
        />
      </RowGroup>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
