import { createRequire } from 'node:module';

import { colors } from './colors.js';

const resolvePackageFile = createRequire(import.meta.url).resolve;

const FONT_FILES = {
  sans: '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf',
  sansStrong: '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
  serif: '@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf',
  fallback: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
};

const TEXT_STYLES = {
  title: { font: 'serif', size: 28, lineHeight: 36, color: colors.text },
  heading: { font: 'serif', size: 16, lineHeight: 22, color: colors.primary },
  strong: { font: 'sansStrong', size: 10, lineHeight: 14, color: colors.text },
  body: { font: 'sans', size: 10, lineHeight: 14, color: colors.text },
  muted: { font: 'sans', size: 9, lineHeight: 14, color: colors.textMuted },
  footer: { font: 'sans', size: 7.5, lineHeight: 11, color: colors.textMuted },
};

// Latin-1 and common punctuation, which the brand fonts cover. Other text uses the fallback font.
const BRAND_FONT_PATTERN = /^[ -ÿ–—‘’‚“”„…€−]*$/;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Cs}\p{Variation_Selector}\p{Emoji_Modifier}]/gu;
const RIGHT_TO_LEFT_RUN_PATTERN =
  /([\p{sc=Hebrew}\p{sc=Arabic}](?:[\p{M} ]*[\p{sc=Hebrew}\p{sc=Arabic}])*\p{M}*)/u;
// With `features`, pdfkit shapes a run as a whole, which keeps right-to-left words in order.
const RUN_OPTIONS = { lineBreak: false, features: [], baseline: 'alphabetic' };

export function registerFonts(pdf) {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    pdf.registerFont(name, resolvePackageFile(file));
  }
}

function normalizeText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').replace(INVISIBLE_PATTERN, '').trim();
}

/** Breaks at spaces, and inside a word only if the word alone exceeds `width`. */
function wrapText(pdf, text, width) {
  const fitsWidth = (line) => pdf.widthOfString(line.trimEnd()) <= width;
  const parts = text.split(/(?<= )/).flatMap((word) => (fitsWidth(word) ? [word] : [...word]));
  const lines = [''];
  for (const part of parts) {
    if (fitsWidth(lines.at(-1) + part)) lines[lines.length - 1] += part;
    else lines.push(part);
  }
  return lines.map((line) => line.trim());
}

/** Returns the `height` of the wrapped text, and `draw(y)`. `column` is `{ x, width, align }`. */
export function layOutText(pdf, rawText, styleName, { x, width, align = 'left' }) {
  const { font, size, lineHeight, color } = TEXT_STYLES[styleName];
  const text = normalizeText(rawText);
  const selectFont = () => pdf.font(BRAND_FONT_PATTERN.test(text) ? font : 'fallback', size);
  const lines = wrapText(selectFont(), text, width);

  function drawLine(line, baselineY) {
    let runX = align === 'right' ? x + width - pdf.widthOfString(line, RUN_OPTIONS) : x;
    for (const run of line.split(RIGHT_TO_LEFT_RUN_PATTERN).filter(Boolean)) {
      pdf.text(run, runX, baselineY, RUN_OPTIONS);
      runX += pdf.widthOfString(run, RUN_OPTIONS);
    }
  }

  return {
    height: lines.length * lineHeight,
    draw(y) {
      selectFont().fillColor(color);
      lines.forEach((line, index) => drawLine(line, y + (index + 0.75) * lineHeight));
    },
  };
}
