import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_CATEGORIES, getCategoryLabel } from '../../utils/documents';
import { TEXT_LIMITS } from '../../utils/text-limits';
import { ChipField } from '../common/ChipField';
import { DateField } from '../common/DateField';
import { TextField } from '../common/TextField';

const MAX_FILE_NAME_LENGTH = 255;

export function DocumentFields({ control, onCategoryChange }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipField
        control={control}
        name="category"
        label={t('documents.form.category')}
        options={DOCUMENT_CATEGORIES.map((value) => ({ value, label: getCategoryLabel(t, value) }))}
        rules={{
          required: t('documents.form.categoryRequired'),
          onChange: ({ target }) => onCategoryChange?.(target.value),
        }}
      />
      <TextField
        control={control}
        name="fileName"
        label={t('documents.fields.fileName')}
        placeholder={t('documents.form.fileNamePlaceholder')}
        requiredMessage={t('documents.form.fileNameRequired')}
        maxLength={MAX_FILE_NAME_LENGTH}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="originalLocation"
        label={t('documents.form.originalLocation')}
        placeholder={t('documents.form.originalLocationPlaceholder')}
        hint={t('documents.form.originalLocationHint')}
        maxLength={TEXT_LIMITS.location}
        autoComplete="off"
        multiline
        minLineCount={2}
      />
      <DateField
        control={control}
        name="signedOn"
        label={t('documents.form.signedOn')}
        maximumDate={dayjs().format('YYYY-MM-DD')}
      />
    </>
  );
}
