import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** Centers itself in the free space. `children` go below the button. */
export function EmptyState({ icon, color, title, message, actionLabel, onAction, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.inset]}>
      <IconTile icon={icon} color={color} size={isLargeText ? 64 : 88} />
      <AppText
        role="heading"
        variant={isLargeText ? 'header' : 'title'}
        align="center"
        style={[styles.text, styles.spaced]}
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="supporting" align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.large,
  },
  inset: { paddingHorizontal: spacing.gutter },
  text: { maxWidth: '100%' },
  spaced: { marginTop: spacing.small },
  button: { marginTop: spacing.small, minWidth: 200, maxWidth: '100%' },
});
