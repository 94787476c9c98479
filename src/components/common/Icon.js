import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/use-theme';

/** Decorative: the text or the label next to it carries the meaning. */
export function Icon({ name, color = 'text', size = 22 }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
