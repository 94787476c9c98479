import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useTheme } from '../../hooks/use-theme';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const PRIMARY_SIZE = 88;

/** A round recorder or player control whose caption is part of its target. */
export function TransportButton({ icon, label, isPrimary = false, onPress, ...touchableProps }) {
  const { colors, tints } = useTheme();
  const isLargeText = useIsLargeText();
  const size = isPrimary && !isLargeText ? PRIMARY_SIZE : sizes.control;
  const backgroundColor = isPrimary ? colors.accent : tints.accent;

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isLargeText ? styles.row : styles.column]}
      {...touchableProps}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, borderRadius: size / 2, backgroundColor },
        ]}
      >
        <Icon name={icon} color={isPrimary ? 'onPrimary' : 'accent'} size={size * 0.44} />
      </View>
      <AppText
        variant={isPrimary ? 'label' : 'supporting'}
        align={isLargeText ? 'left' : 'center'}
        style={styles.caption}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.small },
  column: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.gap },
  circle: { alignItems: 'center', justifyContent: 'center' },
  caption: { flexShrink: 1 },
});
