import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../utils/credentials';
import { countCodePoints, TEXT_LIMITS } from '../../utils/text-limits';
import { TextField } from '../common/TextField';

/** With `isNew`, it checks the length and lets the phone suggest a password. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const count = MIN_PASSWORD_LENGTH;
  const newPasswordProps = isNew && {
    autoComplete: 'new-password',
    hint: t('auth.password.hint', { count }),
    maxLength: TEXT_LIMITS.short,
    validate: (text) => countCodePoints(text) >= count || t('auth.password.tooShort', { count }),
  };
  return (
    <TextField
      isPassword
      name="password"
      label={t('auth.password.label')}
      requiredMessage={t(isNew ? 'auth.password.requiredNew' : 'auth.password.required')}
      autoComplete="current-password"
      {...newPasswordProps}
      {...fieldProps}
    />
  );
}
