import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-font-scale';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup. `badge` is part of the row's button, whereas `trailing` is a control of its
 * own. With large text the icon is left out, and both move below the text. `position` numbers
 * the row.
 */
export function ListRow({
  icon,
  color,
  position,
  leading = position ? <Avatar text={position} color="accent" size={44} /> : undefined,
  title,
  titleColor,
  subtitle,
  subtitleColor,
  badge,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !badge,
  children,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <View style={!isLargeText && styles.row}>
      <Container
        accessible
        onPress={onPress && (() => onPress())}
        style={[styles.main, !isLargeText && styles.fill]}
        {...containerProps}
      >
        {!isLargeText && (leading ?? (icon && <IconTile icon={icon} color={color} />))}
        <View style={styles.fill}>
          <AppText variant="bodyStrong" color={titleColor}>
            {isLargeText && position ? `${position}. ${title}` : title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="supporting" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
          {children}
          {isLargeText && badge && <View style={styles.stackedBadge}>{badge}</View>}
        </View>
        {!isLargeText && badge && <View>{badge}</View>}
        {hasChevron && <Icon name="chevron-forward" color="supporting" size={20} />}
      </Container>
      {trailing && (
        <View style={isLargeText ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  main: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginLeft: -spacing.small,
    paddingRight: spacing.gap,
  },
  stackedBadge: { marginTop: spacing.small },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
});
