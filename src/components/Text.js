import { Text as NativeText } from 'react-native';

import { colors, typography } from '../theme/index.js';

// Styles of 32 points and more are already large; at 200% a single word would exceed the screen.
const MAX_FONT_SCALES = { hero: 1.2, display: 1.3, title: 1.4, figure: 1.4, section: 1.7 };

/** `variant` is a key of `typography`, and `color` is a key of `colors`. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
