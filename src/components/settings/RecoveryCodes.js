import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/use-copy-text';
import { useGoBack } from '../../hooks/use-go-back';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailHeading } from '../common/DetailHeading';
import { ScrollScreen } from '../common/ScrollScreen';

export function RecoveryCodes({ codes }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const copyText = useCopyText();
  return (
    <ScrollScreen
      title={t('settings.twoStep.title')}
      footer={<Button label={t('settings.twoStep.recoveryDone')} onPress={goBack} />}
    >
      <DetailHeading
        icon="create-outline"
        color="success"
        title={t('settings.twoStep.recoveryTitle')}
        subtitle={t('settings.twoStep.onTitle')}
      />
      <AppText>{t('settings.twoStep.recoveryMessage')}</AppText>
      <Card>
        {codes.map((code) => (
          <AppText key={code} variant="bodyStrong" align="center">
            {code}
          </AppText>
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('settings.twoStep.copyCodes')}
        onPress={() => copyText(codes.join('\n'))}
      />
    </ScrollScreen>
  );
}
