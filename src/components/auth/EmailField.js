import { useTranslation } from 'react-i18next';
import { isEmail } from '../../utils/credentials';
import { TextField } from '../common/TextField';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email.label')}
      requiredMessage={t('auth.email.required')}
      validate={(text) => isEmail(text) || t('auth.email.invalid')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
