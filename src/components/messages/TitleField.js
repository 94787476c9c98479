import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../utils/text-limits';
import { TextField } from '../common/TextField';

export function TitleField({ control, kind }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="title"
      label={t('messages.form.title')}
      placeholder={t(`messages.form.titlePlaceholder.${kind}`)}
      requiredMessage={t('messages.form.titleRequired')}
      maxLength={TEXT_LIMITS.short}
      autoCapitalize="sentences"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
