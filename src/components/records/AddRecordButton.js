import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTACT_KINDS_BY_SECTION } from '../../utils/contacts';
import { ENTRY_TYPES, getEntryTypes } from '../../utils/entry-types';
import { getContactFormRoute, getEntryFormRoute } from '../../utils/record-routes';
import { SECTION_APPEARANCE } from '../../utils/sections';
import { FloatingButton } from '../common/FloatingButton';
import { OptionSheet } from '../common/OptionSheet';

/** Opens the entry form, or in a section that also holds contacts, asks which to add. */
export function AddRecordButton({ vaultId, section }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!CONTACT_KINDS_BY_SECTION[section]) {
    const openForm = () => router.navigate(getEntryFormRoute(vaultId, section));
    return <FloatingButton label={t('common.add')} onPress={openForm} />;
  }

  const { color } = SECTION_APPEARANCE[section];
  const options = [
    {
      value: getContactFormRoute(vaultId, section),
      label: t(`records.list.${section}.addContact`),
      description: t(`records.list.${section}.addContactHint`),
      icon: 'person-outline',
      color,
    },
    ...getEntryTypes(section).map((type) => ({
      value: getEntryFormRoute(vaultId, section, type),
      label: t(`records.entryTypes.${type}.option`),
      icon: ENTRY_TYPES[type].icon,
      color,
    })),
  ];
  return (
    <>
      <FloatingButton label={t('common.add')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OptionSheet
          title={t('records.list.addTitle')}
          options={options}
          onSelect={(route) => router.navigate(route)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
