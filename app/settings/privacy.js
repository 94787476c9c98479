import { useTranslation } from 'react-i18next';
import { AppText } from '../../src/components/common/AppText';
import { Card } from '../../src/components/common/Card';
import { IconTile } from '../../src/components/common/IconTile';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';

const TOPICS = [
  { name: 'access', icon: 'people-outline', color: 'accent' },
  { name: 'encryption', icon: 'lock-closed-outline', color: 'success' },
  { name: 'operator', icon: 'key-outline', color: 'warning' },
  { name: 'offline', icon: 'phone-portrait-outline', color: 'info' },
];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('settings.privacy.title')}>
      {TOPICS.map(({ name, icon, color }) => (
        <Card key={name}>
          <IconTile icon={icon} color={color} />
          <AppText role="heading" variant="header">
            {t(`settings.privacy.topics.${name}.title`)}
          </AppText>
          <AppText color="supporting">{t(`settings.privacy.topics.${name}.message`)}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
