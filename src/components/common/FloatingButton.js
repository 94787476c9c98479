import { StyleSheet } from 'react-native';
import { shadows, spacing } from '../../theme';
import { Button } from './Button';

/** Pass it to a screen's `floatingButton`, which keeps the content clear of it. */
export function FloatingButton({ icon = 'add', ...buttonProps }) {
  return <Button icon={icon} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    minHeight: 64,
    maxWidth: '90%',
    paddingHorizontal: spacing.large,
    boxShadow: shadows.raised,
  },
});
