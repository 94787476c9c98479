import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../../../src/components/common/ScrollScreen';
import { MicrophoneDenied } from '../../../../src/components/messages/MicrophoneDenied';
import { RecorderForm } from '../../../../src/components/messages/RecorderForm';
import { useMicrophonePermission } from '../../../../src/hooks/use-microphone-permission';

export default function RecorderScreen() {
  const { t } = useTranslation();
  const { vaultId } = useLocalSearchParams();
  const permission = useMicrophonePermission();

  if (permission === 'granted') return <RecorderForm vaultId={vaultId} />;
  return (
    <ScrollScreen isModal title={t('messages.recorder.title')} hasOfflineBanner={false}>
      {permission === 'denied' && <MicrophoneDenied vaultId={vaultId} />}
    </ScrollScreen>
  );
}
