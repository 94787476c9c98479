import { useTranslation } from 'react-i18next';
import { EMAIL_CODE_LENGTH, normalizeCode } from '../../utils/credentials';
import { TextField } from '../common/TextField';

export function EmailCodeField(fieldProps) {
  const { t } = useTranslation();
  const message = t('auth.code.invalid', { count: EMAIL_CODE_LENGTH });
  return (
    <TextField
      name="code"
      variant="title"
      label={t('auth.code.label')}
      validate={(text) => normalizeCode(text).length === EMAIL_CODE_LENGTH || message}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
