import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { typography } from '../../theme';
import { Field } from './Field';
import { InputFrame } from './InputFrame';
import { PickerButton } from './PickerButton';

/**
 * Chooses one of `options` (`{ value, label }`) with the system's picker. On iOS that is a wheel
 * that opens under the field. Elsewhere it is a menu, laid invisibly over the field, because the
 * menu's own text neither wraps nor takes the app's font.
 */
export function SelectField({ control, name, label, hint, options }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  function toggleWheel() {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={(value) => field.onChange(value)}
      itemStyle={[styles.wheelItem, { color: colors.text }]}
      style={isWheel ? undefined : styles.menu}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputFrame isFocused={isWheelOpen} hasError={fieldState.invalid}>
        <PickerButton
          label={isWheel ? label : undefined}
          valueText={options.find((option) => option.value === field.value)?.label}
          icon={isWheelOpen ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isWheelOpen}
          aria-hidden={!isWheel}
          focusable={isWheel}
          onPress={toggleWheel}
        />
        {!isWheel && picker}
      </InputFrame>
      {isWheel && isWheelOpen && picker}
    </Field>
  );
}

const styles = StyleSheet.create({
  // Screen readers skip a view whose opacity is exactly 0.
  menu: { position: 'absolute', width: '100%', height: '100%', opacity: 0.011 },
  wheelItem: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize },
});
