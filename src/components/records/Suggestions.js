import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getContactFormRoute, getEntryFormRoute } from '../../utils/record-routes';
import { getSuggestions } from '../../utils/suggestions';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeading } from '../common/SectionHeading';

/** A chip for each kind of record that the section lacks; it opens the form for that kind. */
export function Suggestions({ vaultId, section, content, isSectionEmpty }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { contactKinds, entryTypes } = getSuggestions(section, content);
  const suggestions = [
    ...contactKinds.map((kind) => ({
      name: t(`records.contactKinds.${kind}`),
      route: getContactFormRoute(vaultId, section, kind),
    })),
    ...entryTypes.map((type) => ({
      name: t(`records.entryTypes.${type}.option`),
      route: getEntryFormRoute(vaultId, section, type),
    })),
  ];

  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t(isSectionEmpty ? 'records.list.firstSuggestions' : 'records.list.suggestions')}
      />
      <ChipGroup>
        {suggestions.map(({ name, route }) => (
          <Chip
            key={route}
            icon="add"
            iconColor="accent"
            label={name}
            aria-label={t('records.list.addSuggestion', { name })}
            onPress={() => router.navigate(route)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
