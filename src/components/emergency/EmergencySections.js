import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getSectionRoute, SECTION_APPEARANCE, sortSections } from '../../utils/sections';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

/** The sections that the owner's plan opens to this grantee; they are links once `isOpen`. */
export function EmergencySections({ vault, isOpen }) {
  const { t } = useTranslation();
  const router = useRouter();
  const sections = sortSections(vault.emergencySections).filter(
    (section) => vault.sections.includes(section) === isOpen,
  );
  return (
    <>
      <SectionHeading
        title={t(isOpen ? 'emergency.grantee.isOpen' : 'emergency.grantee.wouldOpen')}
      />
      <RowGroup>
        {sections.map((section) => (
          <ListRow
            key={section}
            {...SECTION_APPEARANCE[section]}
            title={t(`sections.${section}.title`)}
            subtitle={t(`sections.${section}.description`)}
            onPress={isOpen ? () => router.navigate(getSectionRoute(vault.id, section)) : undefined}
          />
        ))}
        {sections.length === 0 && (
          <ListRow
            icon="people-outline"
            title={t('emergency.owner.noFurtherSections')}
            subtitle={t('emergency.grantee.noFurtherSectionsHint', { owner: vault.ownerLabel })}
          />
        )}
      </RowGroup>
    </>
  );
}
