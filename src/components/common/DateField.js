import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsLocked } from '../../hooks/use-app-lock';
import { useAdapters } from '../../hooks/use-runtime';
import { formatLongDate } from '../../utils/format';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { PickerButton } from './PickerButton';

/** An optional date, held as a YYYY-MM-DD string or null. */
export function DateField({ control, name, label, hint, maximumDate }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const isLocked = useIsLocked();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    field.onChange(date);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputFrame isFocused={isOpen} hasError={fieldState.invalid}>
        <PickerButton
          label={label}
          valueText={field.value ? formatLongDate(field.value) : null}
          placeholder={t('common.form.chooseDate')}
          icon={field.value ? null : 'calendar-outline'}
          onPress={openPicker}
        />
        {Boolean(field.value) && (
          <IconButton
            icon="close-circle"
            color="supporting"
            label={t('common.form.clearField', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </InputFrame>
      {isOpen && !isLocked && (
        <DatePicker
          value={field.value ?? null}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
