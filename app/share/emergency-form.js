import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../src/components/common/FallbackScreen';
import { PlanForm } from '../../src/components/emergency/PlanForm';
import { useSharingData } from '../../src/hooks/use-sharing-data';

export default function EmergencyFormScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { shares, messages, query } = useSharingData();
  const share = shares.find((candidate) => candidate.id === id);

  if (!query.data || !share) {
    return <FallbackScreen title={t('emergency.title')} query={query} />;
  }
  return <PlanForm share={share} shares={shares} messages={messages} />;
}
