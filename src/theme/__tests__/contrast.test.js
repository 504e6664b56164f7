import { calculateContrast } from '../../../test/support/calculateContrast.js';
import { avatarTints, colors, tones } from '../index.js';

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_COLOR_PAIRS = [
  ...combineColors(
    ['text', 'textMuted', 'primary', 'success', 'warning', 'error'],
    ['background', 'surface', 'primaryTint'],
  ),
  ...combineColors(
    ['onPrimary', 'onPrimaryMuted', 'cream'],
    ['primary', 'primaryPressed', 'primaryRaised', 'text'],
  ),
  ...combineColors(['onPrimary'], ['error', 'errorPressed']),
];

test('black on white has a contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(TEXT_COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
  expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.keys(tones))('the %s tone has a contrast of at least 4.5', (toneName) => {
  const { foreground, background } = tones[toneName];

  expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
});

test.each(avatarTints)('initials on %s have a contrast of at least 4.5', (tint) => {
  expect(calculateContrast(colors.text, tint)).toBeGreaterThanOrEqual(4.5);
});

test('an input border has a contrast of at least 3', () => {
  expect(calculateContrast(colors.inputBorder, colors.background)).toBeGreaterThanOrEqual(3);
});
