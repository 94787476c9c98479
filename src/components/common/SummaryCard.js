import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { useTheme } from '../../hooks/use-theme';
import { radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The gradient card. With `onPress` it is one button, with an arrow. */
export function SummaryCard({ icon, overline, title, titleVariant, message, onPress, children }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  const circleStyle = [styles.circle, { backgroundColor: colors.summaryOrnament }];
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.card}>
      <LinearGradient
        colors={[colors.summaryStart, colors.summaryEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        <View style={[styles.ring, styles.outerRing, { borderColor: colors.summaryOrnament }]} />
        <View style={[styles.ring, styles.innerRing, { borderColor: colors.summaryOrnament }]} />
        {icon && (
          <View style={[circleStyle, styles.icon]}>
            <Icon name={icon} color="onSummary" size={30} />
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.text}>
            {Boolean(overline) && (
              <AppText variant="supporting" color="onSummarySupporting">
                {overline}
              </AppText>
            )}
            <AppText
              role={onPress ? undefined : 'heading'}
              variant={isLargeText ? 'header' : (titleVariant ?? 'title')}
              color="onSummary"
            >
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText variant={icon ? 'body' : 'supporting'} color="onSummarySupporting">
                {message}
              </AppText>
            )}
          </View>
          {onPress && !isLargeText && (
            <View style={circleStyle}>
              <Icon name="arrow-forward" color="onSummary" />
            </View>
          )}
        </View>
        {children}
      </LinearGradient>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.pill, boxShadow: shadows.raised },
  gradient: { gap: spacing.gap, padding: 20, borderRadius: radius.pill, overflow: 'hidden' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: 120 },
  outerRing: { width: 220, height: 220, top: -74, right: -64 },
  innerRing: { width: 160, height: 160, top: -44, right: -34 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: spacing.tiny },
  circle: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: { width: 64, height: 64 },
});
