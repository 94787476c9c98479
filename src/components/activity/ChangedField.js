import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { radius, spacing } from '../../theme';
import { AppText } from '../common/AppText';

export function ChangedField({ label, before, after }) {
  const { t } = useTranslation();
  const { tints } = useTheme();

  function renderValue(caption, value, color) {
    return (
      <View style={[styles.value, { backgroundColor: tints[color] }]}>
        <AppText variant="badge" color={color}>
          {caption}
        </AppText>
        <AppText color={value ? 'text' : 'supporting'}>
          {value || t('activity.changes.empty')}
        </AppText>
      </View>
    );
  }

  return (
    <View accessible style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {renderValue(t('activity.changes.before'), before, 'neutral')}
      {renderValue(t('activity.changes.after'), after, 'violet')}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  value: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radius.tile,
  },
});
