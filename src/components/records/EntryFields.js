import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ENTRY_TYPES,
  getEntryFieldLabel,
  getEntryFields,
  getEntryTypes,
} from '../../utils/entry-types';
import { ChipField } from '../common/ChipField';
import { TextField } from '../common/TextField';
import { getInputProps } from './field-input-props';

const MAX_UNCOLLAPSED_TYPE_COUNT = 5;
const COLLAPSED_TYPE_COUNT = 4;

export function EntryFields({ form: { control, getValues }, section }) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const fields = getEntryFields({ ...getValues(), type });
  const orderedFields = ENTRY_TYPES[type].isNotesFirst
    ? ['notes', ...fields]
    : [...fields, 'notes'];
  const typeOptions = getEntryTypes(section).map((value) => ({
    value,
    label: t(`records.entryTypes.${value}.option`),
    icon: ENTRY_TYPES[value].icon,
  }));

  function getFieldProps(field) {
    const isEmail = type === 'email_account' && field === 'institution';
    return {
      control,
      name: field,
      label: getEntryFieldLabel(t, type, field),
      ...getInputProps(isEmail ? 'email' : field),
    };
  }

  return (
    <>
      <ChipField
        control={control}
        name="type"
        label={t('records.fields.type')}
        options={typeOptions}
        collapsedCount={
          typeOptions.length > MAX_UNCOLLAPSED_TYPE_COUNT ? COLLAPSED_TYPE_COUNT : undefined
        }
      />
      <TextField
        {...getFieldProps('title')}
        placeholder={t('records.form.example', {
          example: t(`records.entryTypes.${type}.example`),
        })}
        requiredMessage={t(`records.form.${type === 'pet' ? 'petNameRequired' : 'titleRequired'}`)}
        hint={t('records.form.optionalFields')}
      />
      {orderedFields.map((field) => (
        <TextField
          key={field}
          {...getFieldProps(field)}
          hint={field === 'accountRef' ? t('records.form.accountRefHint') : undefined}
          placeholder={field === 'notes' ? t(`records.entryTypes.${type}.notesPrompt`) : undefined}
        />
      ))}
    </>
  );
}
