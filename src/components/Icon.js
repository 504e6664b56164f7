import { colors, sizes } from '../theme/index.js';

/** Draws a decorative Lucide icon. `color` is a key of `colors`. */
export function Icon({ icon: LucideIcon, size = sizes.icon, color = 'text', ...iconProps }) {
  return (
    <LucideIcon
      size={size}
      color={colors[color]}
      strokeWidth={sizes.iconStroke}
      aria-hidden
      {...iconProps}
    />
  );
}
