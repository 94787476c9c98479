import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { sizes } from '../../theme';
import { AppText } from './AppText';

const AVATAR_COLORS = ['accent', 'info', 'teal', 'violet', 'success', 'warning'];

function getNameColor(name) {
  const sum = Array.from(name).reduce((total, letter) => total + letter.codePointAt(0), 0);
  return AVATAR_COLORS[sum % AVATAR_COLORS.length];
}

/** Shows `text`, or the initial of `name`. A name has the same color on every screen. */
export function Avatar({ name = '', text, color = getNameColor(name), size = sizes.target }) {
  const { tints } = useTheme();
  const [initial = ''] = name.match(/[\p{L}\p{N}]/u) ?? Array.from(name);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tints[color] },
      ]}
    >
      <AppText
        variant={size > sizes.control ? 'title' : 'button'}
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {text ?? initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
