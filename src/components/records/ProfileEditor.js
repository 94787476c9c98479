import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useSaveProfile } from '../../hooks/use-profile';
import { useRecordForm } from '../../hooks/use-record-editor';
import { MEDICAL_FIELDS, PROFILE_FIELDS } from '../../utils/profile';
import { getDraftKey } from '../../utils/record-drafts';
import { TEXT_LIMITS } from '../../utils/text-limits';
import { DateField } from '../common/DateField';
import { TextField } from '../common/TextField';
import { RecordEditor } from './RecordEditor';

export function ProfileEditor({ vaultId, profile, profileQuery, focusedField }) {
  const { t } = useTranslation();
  const form = useRecordForm(profile, PROFILE_FIELDS);
  const saveMutation = useSaveProfile(vaultId);
  const getFieldLabel = (field) => t(`records.fields.${field}`);

  return (
    <RecordEditor
      title={t('records.profile.editTitle')}
      form={form}
      draftKey={getDraftKey(vaultId, 'profile')}
      saveMutation={saveMutation}
      query={profileQuery}
      getFieldLabel={getFieldLabel}
    >
      <TextField
        control={form.control}
        name="legalName"
        label={getFieldLabel('legalName')}
        hint={t('records.profile.legalNameHint')}
        maxLength={TEXT_LIMITS.short}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        control={form.control}
        name="dateOfBirth"
        label={getFieldLabel('dateOfBirth')}
        maximumDate={dayjs().format('YYYY-MM-DD')}
      />
      {['idLocations', ...MEDICAL_FIELDS].map((field) => (
        <TextField
          key={field}
          autoFocus={field === focusedField}
          multiline
          minLineCount={2}
          control={form.control}
          name={field}
          label={getFieldLabel(field)}
          placeholder={t(`records.profile.prompts.${field}`)}
          maxLength={TEXT_LIMITS.notes}
          autoComplete="off"
        />
      ))}
    </RecordEditor>
  );
}
