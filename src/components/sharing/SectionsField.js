import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScrollToField } from '../../hooks/use-scroll-to-field';
import { spacing } from '../../theme';
import { SECTIONS, sortSections } from '../../utils/sections';
import { CheckRow } from '../common/CheckRow';
import { Field } from '../common/Field';
import { RowGroup } from '../common/RowGroup';

/** A checklist of `sections` whose react-hook-form value is the array of checked ones. */
export function SectionsField({ control, name, label, sections = SECTIONS, requiredMessage }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => value.length > 0 || (requiredMessage ?? true) },
  });
  const viewRef = useScrollToField(field.ref);

  function toggleSection(section, isChecked) {
    const otherSections = field.value.filter((value) => value !== section);
    field.onChange(sortSections(isChecked ? [...otherSections, section] : otherSections));
  }

  // The list is taller than a screen, so an error below it would be out of view.
  return (
    <View style={styles.field}>
      <Field ref={viewRef} label={label} errorMessage={fieldState.error?.message} />
      <RowGroup role="group" aria-label={label}>
        {sections.map((section) => (
          <CheckRow
            key={section}
            label={t(`sections.${section}.title`)}
            description={t(`sections.${section}.description`)}
            isChecked={field.value.includes(section)}
            onChange={(isChecked) => toggleSection(section, isChecked)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
});
