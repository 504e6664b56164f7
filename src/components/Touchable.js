import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../theme/index.js';

/** A Pressable with the button role and the shared pressed and disabled appearance. */
export function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
