import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useHasDraft } from '../../hooks/use-has-draft';
import { getMessageDraftKey, getNewMessageRoute } from '../../utils/messages';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

const ICONS = { letter: 'create-outline', voice: 'mic-outline' };

export function NewMessageCard({ vaultId, kind, style }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const hasDraft = useHasDraft(getMessageDraftKey(vaultId, kind));
  const label = t(`messages.list.${hasDraft ? 'continue' : 'create'}.${kind}`);

  return (
    <Card
      aria-label={label}
      onPress={() => router.navigate(getNewMessageRoute(vaultId, kind))}
      style={style}
    >
      {!isLargeText && <IconTile icon={ICONS[kind]} />}
      <AppText variant="bodyStrong" color={isLargeText ? 'accent' : 'text'}>
        {label}
      </AppText>
    </Card>
  );
}
