import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Shows the value of a field that is chosen instead of typed, inside an InputFrame. */
export function PickerButton({ label, valueText, placeholder, icon, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText ?? placeholder}
      style={styles.button}
      {...touchableProps}
    >
      <AppText color={valueText ? 'text' : 'supporting'} style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
      {icon && <Icon name={icon} color="supporting" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  value: { flex: 1 },
});
