import { TextInput } from 'react-native';

/** A test picks a date with `fireEvent.changeText(getByLabelText('Date picker'), '1953-04-09')`. */
export function FakeDatePicker({ value, onConfirm, onCancel }) {
  return (
    <TextInput
      aria-label="Date picker"
      defaultValue={value ?? ''}
      onChangeText={onConfirm}
      onBlur={onCancel}
    />
  );
}
