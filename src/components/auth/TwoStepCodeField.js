import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField';

/** Takes a recovery code too, so it keeps the letter keyboard. */
export function TwoStepCodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="twoStepCode"
      label={t('auth.twoStep.label')}
      hint={t('auth.twoStep.hint')}
      requiredMessage={t('errors.two_step_required')}
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
