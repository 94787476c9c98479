import { KeyboardController } from 'react-native-keyboard-controller';
import { TEXT_LIMITS } from '../../utils/text-limits';

const VERBATIM = { autoCorrect: false, spellCheck: false };
const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Keyboard and limit of each text field. Autofill is off: it would offer the user's own data. */
const INPUT_PROPS = {
  name: { autoCapitalize: 'words', ...VERBATIM },
  institution: { autoCapitalize: 'words', ...VERBATIM },
  beneficiary: { autoCapitalize: 'words', ...VERBATIM },
  accountRef: { autoCapitalize: 'characters', ...VERBATIM },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', ...VERBATIM },
  website: { inputMode: 'url', autoCapitalize: 'none', ...VERBATIM },
  location: { multiline: true, minLineCount: 2, maxLength: TEXT_LIMITS.location },
  notes: { multiline: true, maxLength: TEXT_LIMITS.notes },
};

export function getInputProps(field) {
  const inputProps = { maxLength: TEXT_LIMITS.short, autoComplete: 'off', ...INPUT_PROPS[field] };
  return inputProps.multiline ? inputProps : { ...inputProps, ...NEXT_FIELD_PROPS };
}
