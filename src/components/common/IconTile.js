import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from './Icon';

const CORNER_RATIO = 0.32;

export function IconTile({ icon, color = 'accent', size = 44, isRound = false }) {
  const { tints } = useTheme();
  const borderRadius = size * (isRound ? 0.5 : CORNER_RATIO);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tints[color] },
      ]}
    >
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
