import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../utils/text-limits';
import { TextField } from '../common/TextField';

export function DisplayLabelField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayLabel"
      label={t('auth.displayLabel.label')}
      hint={t('auth.displayLabel.hint')}
      requiredMessage={t('auth.displayLabel.required')}
      maxLength={TEXT_LIMITS.short}
      autoComplete="name"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
