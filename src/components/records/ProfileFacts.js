import { useTranslation } from 'react-i18next';
import { formatFieldValue } from '../../utils/field-values';
import { getFilledProfileFields, IDENTITY_FIELDS, MEDICAL_FIELDS } from '../../utils/profile';
import { getProfileFormRoute } from '../../utils/record-routes';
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
            value={formatFieldValue(t, field, profile[field])}
          />
        ))}
      </RowGroup>
      {fields.length === 0 && (
        <AddRow
          title={t(`records.profile.${group}.add`)}
          subtitle={t(`records.profile.${group}.addHint`)}
          route={getProfileFormRoute(profile.vaultId, group === 'medical' && 'allergies')}
        />
      )}
    </>
  );
}
