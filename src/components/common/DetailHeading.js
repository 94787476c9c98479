import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** The icon, title and subtitle at the top of a detail screen. */
export function DetailHeading({ icon, color, title, subtitle }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile icon={icon} color={color} size={64} />}
      <View style={styles.text}>
        <AppText role="heading" variant={isLargeText ? 'header' : 'title'}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="supporting">{subtitle}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.tiny },
  text: { flex: 1 },
});
