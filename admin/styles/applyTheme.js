import { colors, durationsMs, radii, sizes, spacing, typography } from '../../src/theme/index.js';

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Exposes the app's tokens as CSS variables: `colors.textMuted` becomes `--color-text-muted`. */
export function applyTheme(element) {
  function setVariables(prefix, tokens, formatValue) {
    for (const [name, value] of Object.entries(tokens)) {
      element.style.setProperty(`--${prefix}-${toKebabCase(name)}`, formatValue(value));
    }
  }
  const formatPixels = (value) => `${value}px`;
  setVariables('color', colors, String);
  setVariables('space', spacing, formatPixels);
  setVariables('radius', radii, formatPixels);
  setVariables('size', sizes, formatPixels);
  setVariables('duration', durationsMs, (value) => `${value}ms`);
  setVariables(
    'font',
    typography,
    ({ fontFamily, fontSize, lineHeight }) =>
      `${fontSize / 16}rem/${lineHeight / fontSize} ${fontFamily}, system-ui`,
  );
}
