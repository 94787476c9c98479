import { useTranslation } from 'react-i18next';
import { useSaveContact } from '../../hooks/use-contacts';
import { useRecordForm } from '../../hooks/use-record-editor';
import { CONTACT_KINDS_BY_SECTION } from '../../utils/contacts';
import { isEmail } from '../../utils/credentials';
import { getDraftKey } from '../../utils/record-drafts';
import { ChipField } from '../common/ChipField';
import { TextField } from '../common/TextField';
import { CopyContactChips } from './CopyContactChips';
import { getInputProps } from './field-input-props';
import { LimitNotice } from './LimitNotice';
import { RecordEditor } from './RecordEditor';

const FORM_FIELDS = ['kind', 'name', 'relation', 'phone', 'email', 'notes'];

export function ContactEditor({ vaultId, contact, contactsQuery }) {
  const { t } = useTranslation();
  const form = useRecordForm(contact, FORM_FIELDS);
  const saveMutation = useSaveContact(vaultId);
  const { section } = contact;
  const contacts = contactsQuery.data ?? [];
  const isNew = contact.version === undefined;
  const kinds = new Set([...CONTACT_KINDS_BY_SECTION[section], contact.kind]);
  const getFieldLabel = (field) => t(`records.fields.${field}`);

  function getFieldProps(field) {
    return {
      control: form.control,
      name: field,
      label: getFieldLabel(field),
      ...getInputProps(field),
    };
  }

  return (
    <RecordEditor
      title={t(isNew ? 'records.form.newContact' : 'records.form.editContact')}
      form={form}
      draftKey={getDraftKey(vaultId, 'contact', contact)}
      saveMutation={saveMutation}
      query={contactsQuery}
      getFieldLabel={getFieldLabel}
    >
      {isNew && saveMutation.isIdle && (
        <LimitNotice recordType="contact" recordCount={contacts.length} />
      )}
      <ChipField
        control={form.control}
        name="kind"
        label={getFieldLabel('kind')}
        options={Array.from(kinds, (value) => ({
          value,
          label: t(`records.contactKinds.${value}`),
        }))}
      />
      <TextField {...getFieldProps('name')} requiredMessage={t('records.form.nameRequired')} />
      {isNew && <CopyContactChips form={form} contacts={contacts} section={section} />}
      <TextField {...getFieldProps('relation')} placeholder={t('records.form.relationExample')} />
      <TextField {...getFieldProps('phone')} />
      <TextField
        {...getFieldProps('email')}
        validate={(email) => !email.trim() || isEmail(email) || t('records.form.emailInvalid')}
      />
      <TextField {...getFieldProps('notes')} placeholder={t('records.form.contactNotesPrompt')} />
    </RecordEditor>
  );
}
