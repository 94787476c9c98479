import { useTranslation } from 'react-i18next';
import { getCategoryLabel, getMissingCategories } from '../../utils/documents';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeading } from '../common/SectionHeading';

/** Offers the legal papers that `documents` lack. */
export function CategorySuggestions({ documents, onSelect }) {
  const { t } = useTranslation();
  const categories = getMissingCategories(documents);
  if (categories.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={t(
          documents.length === 0 ? 'records.list.firstSuggestions' : 'records.list.suggestions',
        )}
      />
      <ChipGroup>
        {categories.map((category) => (
          <Chip
            key={category}
            icon="add"
            iconColor="accent"
            label={getCategoryLabel(t, category)}
            aria-label={t('records.list.addSuggestion', { name: getCategoryLabel(t, category) })}
            onPress={() => onSelect(category)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
