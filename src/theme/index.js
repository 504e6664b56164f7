export {
  avatarTints,
  colors,
  durationsMs,
  opacities,
  radii,
  sizes,
  spacing,
  tones,
} from './tokens.js';
export { fonts, typography } from './typography.js';
