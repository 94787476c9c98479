import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScrollToField } from '../../hooks/use-scroll-to-field';
import { formatNumber } from '../../utils/format';
import { countCodePoints } from '../../utils/text-limits';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

const COUNTER_THRESHOLD = 0.8;

/**
 * A react-hook-form text field. `maxLength` refuses longer text instead of truncating it, so that
 * nothing pasted is lost. `validate(value)` returns true or a message. Other props go to Input.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  requiredMessage,
  maxLength = Infinity,
  validate,
  isPassword = false,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  function validateText(value) {
    const text = value ?? '';
    if (requiredMessage && text.trim() === '') return requiredMessage;
    const excessCount = countCodePoints(text) - maxLength;
    if (excessCount > 0) {
      return t('common.form.tooLong', { count: excessCount, maxLength: formatNumber(maxLength) });
    }
    return validate?.(text) ?? true;
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });
  const inputRef = useRef(null);
  const viewRef = useScrollToField(ref, inputRef);
  const length = countCodePoints(value ?? '');
  const counter =
    length >= maxLength * COUNTER_THRESHOLD &&
    t('common.form.characterCount', {
      length: formatNumber(length),
      maxLength: formatNumber(maxLength),
    });
  const passwordProps = isPassword && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        color="supporting"
        label={t(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field ref={viewRef} label={label} hint={counter || hint} errorMessage={error?.message}>
      <Input
        ref={inputRef}
        label={label}
        accessibilityHint={error?.message ?? hint}
        hasError={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        {...passwordProps}
        {...inputProps}
      />
    </Field>
  );
}
