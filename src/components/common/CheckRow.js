import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../hooks/use-runtime';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

/** A checkbox, or with `role="radio"` a radio button, as a row of a RowGroup. */
export function CheckRow({ label, description, isChecked, onChange, role = 'checkbox', ...props }) {
  const { haptics } = useAdapters();

  function handlePress() {
    haptics.notifySelection();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={handlePress}
      style={styles.row}
      {...props}
    >
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        color={isChecked ? 'accent' : 'supporting'}
        size={28}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(description) && <AppText variant="supporting">{description}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
});
