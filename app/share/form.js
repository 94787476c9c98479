import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../src/components/common/FallbackScreen';
import { ShareForm } from '../../src/components/sharing/ShareForm';
import { useSharingData } from '../../src/hooks/use-sharing-data';

export default function ShareFormScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { shares, messages, query } = useSharingData();
  const share = shares.find((candidate) => candidate.id === id);

  if (!query.data || (id && !share)) {
    const title = t(id ? 'sharing.form.editTitle' : 'sharing.form.inviteTitle');
    return <FallbackScreen title={title} query={query} />;
  }
  return <ShareForm share={share} shares={shares} messages={messages} />;
}
