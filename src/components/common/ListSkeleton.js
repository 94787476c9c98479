import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { radius, spacing } from '../../theme';
import { Card } from './Card';

export function ListSkeleton({ rowCount = 4 }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const fill = { backgroundColor: tints.neutral };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title, fill]} />
            <View style={[styles.line, styles.subtitle, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.gap },
  tile: { width: 44, height: 44, borderRadius: radius.tile },
  lines: { flex: 1, gap: spacing.small },
  line: { height: 14, borderRadius: 7 },
  title: { width: '50%' },
  subtitle: { width: '80%' },
});
