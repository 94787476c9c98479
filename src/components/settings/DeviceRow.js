import { useTranslation } from 'react-i18next';
import { useDeleteDeviceSession } from '../../hooks/use-device-sessions';
import { useConfirm, useErrorDialog } from '../../hooks/use-dialog';
import { useToast } from '../../hooks/use-toast';
import { formatDateTime } from '../../utils/format';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function DeviceRow({ session }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorDialog();
  const showToast = useToast();
  const deleteSession = useDeleteDeviceSession();
  const name = session.deviceName || t('settings.devices.unnamed');

  async function signOutDevice() {
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      title: t('settings.devices.signOutTitle', { name }),
      message: t('settings.devices.signOutMessage'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (!isConfirmed) return;
    await deleteSession
      .mutateAsync(session.id)
      .then(() => showToast(t('settings.devices.signedOut')), showError);
  }

  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        color={session.isCurrent ? 'success' : 'neutral'}
        title={name}
        subtitle={
          session.isCurrent
            ? t('settings.devices.current')
            : t('settings.devices.lastUsed', { dateTime: formatDateTime(t, session.lastUsedAt) })
        }
        trailing={
          !session.isCurrent && (
            <Button
              isCompact
              variant="secondary"
              label={t('settings.signOut.action')}
              aria-label={t('settings.devices.signOutLabel', { name })}
              isLoading={deleteSession.isPending}
              onPress={signOutDevice}
            />
          )
        }
      />
    </RowGroup>
  );
}
