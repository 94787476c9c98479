import { Pressable } from 'react-native';
import { opacity } from '../../theme';

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        isDisabled && { opacity: opacity.disabled },
        style,
        pressed && { opacity: opacity.pressed },
      ]}
      {...pressableProps}
    />
  );
}
