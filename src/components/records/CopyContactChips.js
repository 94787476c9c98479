import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCopyableContacts } from '../../utils/contacts';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';

const COPIED_FIELDS = ['name', 'relation', 'phone', 'email'];
const MAX_CHIP_COUNT = 8;

/** Fills the form from a contact of another section, so that nobody is typed in twice. */
export function CopyContactChips({ form, contacts, section }) {
  const { t } = useTranslation();
  const isBlank = useWatch({
    control: form.control,
    compute: (values) => COPIED_FIELDS.every((field) => !values[field]),
  });
  const copyableContacts = getCopyableContacts(contacts, section).slice(0, MAX_CHIP_COUNT);

  function copyContact(contact) {
    for (const field of COPIED_FIELDS) {
      form.setValue(field, contact[field] ?? '', { shouldDirty: true, shouldValidate: true });
    }
  }

  if (!isBlank || copyableContacts.length === 0) return null;
  return (
    <Field label={t('records.form.copyContact')}>
      <ChipGroup>
        {copyableContacts.map((contact) => (
          <Chip
            key={contact.id}
            icon="person-outline"
            iconColor="accent"
            label={contact.name}
            onPress={() => copyContact(contact)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
