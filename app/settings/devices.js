import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../src/components/common/ListScreen';
import { Notice } from '../../src/components/common/Notice';
import { DeviceRow } from '../../src/components/settings/DeviceRow';
import { useDeviceSessions } from '../../src/hooks/use-device-sessions';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const sessions = useDeviceSessions();
  return (
    <ListScreen
      title={t('settings.devices.title')}
      hasOfflineBanner={false}
      query={sessions}
      items={sessions.data ?? []}
      renderItem={({ item }) => <DeviceRow session={item} />}
      listFooter={sessions.data && <Notice message={t('settings.devices.message')} />}
    />
  );
}
