import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/use-runtime';
import { useScrollToField } from '../../hooks/use-scroll-to-field';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field } from './Field';

/**
 * Chooses one of `options` (`{ value, label, icon }`), or with `isMultiple` an array of them.
 * Unselected options past `collapsedCount` are hidden behind "More…".
 */
export function ChipField({
  control,
  name,
  label,
  hint,
  options,
  rules,
  isMultiple = false,
  collapsedCount = Infinity,
}) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { field, fieldState } = useController({ control, name, rules });
  const viewRef = useScrollToField(field.ref);
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedValues = isMultiple ? field.value : [field.value];
  const visibleOptions = options.filter(
    ({ value }, index) => isExpanded || index < collapsedCount || selectedValues.includes(value),
  );

  function selectValue(value) {
    haptics.notifySelection();
    if (!isMultiple) {
      field.onChange(value);
    } else if (selectedValues.includes(value)) {
      field.onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
    } else {
      field.onChange([...selectedValues, value]);
    }
  }

  return (
    <Field ref={viewRef} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup role={isMultiple ? 'group' : 'radiogroup'}>
        {visibleOptions.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
        {visibleOptions.length < options.length && (
          <Chip label={t('common.form.moreOptions')} onPress={() => setIsExpanded(true)} />
        )}
      </ChipGroup>
    </Field>
  );
}
