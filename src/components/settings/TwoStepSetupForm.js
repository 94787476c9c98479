import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/use-copy-text';
import { useAdapters } from '../../hooks/use-runtime';
import { normalizeCode } from '../../utils/credentials';
import { TwoStepCodeField } from '../auth/TwoStepCodeField';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DetailField } from '../common/DetailField';
import { FormScreen } from '../common/FormScreen';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';

/** `activation` is the mutation that takes the authenticator's first code. */
export function TwoStepSetupForm({ secret, otpauthUrl, activation }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const copyText = useCopyText();
  const [isAuthenticatorMissing, setIsAuthenticatorMissing] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { twoStepCode: '' } });
  const submit = handleSubmit(({ twoStepCode }) => activation.mutate(normalizeCode(twoStepCode)));

  return (
    <FormScreen
      title={t('settings.twoStep.title')}
      submitLabel={t('settings.twoStep.turnOn')}
      isSubmitting={activation.isPending}
      error={activation.error}
      onSubmit={submit}
    >
      <AppText role="heading" variant="bodyStrong">
        {t('settings.twoStep.addStep')}
      </AppText>
      <AppText color="supporting">{t('settings.twoStep.addMessage')}</AppText>
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('settings.twoStep.openAuthenticator')}
        onPress={() => linking.openUrl(otpauthUrl).catch(() => setIsAuthenticatorMissing(true))}
      />
      {isAuthenticatorMissing && (
        <Notice isAlert color="warning" message={t('settings.twoStep.noAuthenticator')} />
      )}
      <RowGroup>
        <DetailField
          label={t('settings.twoStep.key')}
          value={secret.match(/.{1,4}/g).join(' ')}
          valueVariant="bodyStrong"
          trailing={
            <IconButton
              variant="tinted"
              icon="copy-outline"
              label={t('settings.twoStep.copyKey')}
              onPress={() => copyText(secret)}
            />
          }
        />
      </RowGroup>
      <AppText role="heading" variant="bodyStrong">
        {t('settings.twoStep.codeStep')}
      </AppText>
      <TwoStepCodeField
        control={control}
        inputMode="numeric"
        hint={t('settings.twoStep.codeHint')}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
