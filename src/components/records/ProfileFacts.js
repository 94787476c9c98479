import { useTranslation } from 'react-i18next';
import { formatLongDate } from '../../utils/format';
import { getFilledProfileFields, IDENTITY_FIELDS, MEDICAL_FIELDS } from '../../utils/profile';
import { DetailField } from '../common/DetailField';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { AddRow } from './AddRow';

const GROUP_FIELDS = { identity: IDENTITY_FIELDS, medical: MEDICAL_FIELDS };

/** The filled fields of one `group` of the profile, or for an editor a prompt to fill them. */
export function ProfileFacts({ profile, group, canEdit }) {
  const { t } = useTranslation();
  const fields = getFilledProfileFields(profile, GROUP_FIELDS[group]);

  if (fields.length === 0 && !canEdit) return null;
  return (
    <>
      <SectionHeading title={t(`records.profile.${group}.heading`)} />
      <RowGroup>
        {fields.map((field) => (
          <DetailField
            key={field}
            label={t(`records.fields.${field}`)}
            value={field === 'dateOfBirth' ? formatLongDate(profile[field]) : profile[field].trim()}
          />
        ))}
      </RowGroup>
      {fields.length === 0 && (
        <AddRow
          title={t(`records.profile.${group}.add`)}
          subtitle={t(`records.profile.${group}.addHint`)}
          route={`/vault/${profile.vaultId}/profile/form`}
        />
      )}
    </>
  );
}
