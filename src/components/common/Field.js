import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The label above a form control, and its error or hint below it. */
export function Field({ ref, label, hint, errorMessage, children }) {
  useAnnouncement(errorMessage);
  return (
    <View ref={ref} style={styles.field}>
      <AppText variant="label" style={styles.inset}>
        {label}
      </AppText>
      {children}
      {Boolean(errorMessage) && (
        <View accessible role="alert" style={[styles.error, styles.inset]}>
          <Icon name="alert-circle" color="danger" size={18} />
          <AppText variant="supporting" color="danger" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </View>
      )}
      {!errorMessage && Boolean(hint) && (
        <AppText variant="supporting" style={styles.inset}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.tiny },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
