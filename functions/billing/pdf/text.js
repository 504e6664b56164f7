import { createRequire } from 'node:module';

import { colors } from './colors.js';

const resolvePackageFile = createRequire(import.meta.url).resolve;

const FONT_FILES = {
  sans: '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf',
  sansStrong: '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
  serif: '@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf',
  fallback: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  // Despite its name, this file holds the whole Basic Multilingual Plane.
  asian: '@fontsource/unifont/files/unifont-latin-400-normal.woff',
};

const TEXT_STYLES = {
  title: { font: 'serif', size: 28, lineHeight: 36, color: colors.text },
  heading: { font: 'serif', size: 16, lineHeight: 22, color: colors.primary },
  strong: { font: 'sansStrong', size: 10, lineHeight: 14, color: colors.text },
  body: { font: 'sans', size: 10, lineHeight: 14, color: colors.text },
  muted: { font: 'sans', size: 9, lineHeight: 14, color: colors.textMuted },
  footer: { font: 'sans', size: 7.5, lineHeight: 11, color: colors.textMuted },
};

const RIGHT_TO_LEFT_LETTER = String.raw`[\p{sc=Hebrew}\p{sc=Arabic}]`;
const RIGHT_TO_LEFT_RUN = String.raw`${RIGHT_TO_LEFT_LETTER}(?:[\p{M} ]*${RIGHT_TO_LEFT_LETTER})*\p{M}*`;
const ASIAN_RUN = String.raw`[\p{sc=Han}\p{sc=Hangul}\p{sc=Thai}\u3001-\u30FF\uFF01-\uFFEE]+`;
const RUN_SEPARATOR_PATTERN = new RegExp(`(${RIGHT_TO_LEFT_RUN}|${ASIAN_RUN})`, 'u');
const ASIAN_PATTERN = new RegExp(ASIAN_RUN, 'u');
// Latin-1 and common punctuation, which the brand fonts cover.
const BRAND_FONT_PATTERN = /^[ -ÿ–—‘’‚“”„…€−]*$/;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Cs}\p{Variation_Selector}]/gu;
const EMOJI_PATTERN = /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Presentation}]/gu;
// With `features`, pdfkit shapes a run as a whole, which keeps right-to-left words in order.
const RUN_OPTIONS = { lineBreak: false, features: [], baseline: 'alphabetic' };

/** pdfkit reads a font file only when the document first uses it. */
export function registerFonts(pdf) {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    pdf.registerFont(name, resolvePackageFile(file));
  }
}

/** Removes emoji, which no embedded font has, and control characters. */
function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(EMOJI_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** A run has one font and one direction. */
function splitRuns(text) {
  return text.split(RUN_SEPARATOR_PATTERN).filter(Boolean);
}

function selectFont(run, brandFont) {
  if (BRAND_FONT_PATTERN.test(run)) return brandFont;
  return ASIAN_PATTERN.test(run) ? 'asian' : 'fallback';
}

/** Breaks at spaces, and inside a word only if the word alone is too wide. */
function wrapText(text, fitsWidth) {
  if (fitsWidth(text)) return [text];
  const parts = text.split(/(?<= )/).flatMap((word) => (fitsWidth(word) ? [word] : [...word]));
  const lines = [''];
  for (const part of parts) {
    if (fitsWidth(lines.at(-1) + part)) lines[lines.length - 1] += part;
    else lines.push(part);
  }
  return lines.map((line) => line.trim());
}

/** Returns the `height` of the wrapped text, and `draw(y)`. The last parameter is its column. */
export function layOutText(pdf, text, styleName, { x, width, align = 'left' }) {
  const { font, size, lineHeight, color } = TEXT_STYLES[styleName];
  const applyFont = (run) => pdf.font(selectFont(run, font), size);
  const measureRun = (run) => applyFont(run).widthOfString(run, RUN_OPTIONS);
  const measureLine = (line) => splitRuns(line).reduce((total, run) => total + measureRun(run), 0);
  const lines = wrapText(normalizeText(text), (line) => measureLine(line.trimEnd()) <= width);

  function drawLine(line, baselineY) {
    let runX = align === 'right' ? x + width - measureLine(line) : x;
    for (const run of splitRuns(line)) {
      applyFont(run).text(run, runX, baselineY, RUN_OPTIONS);
      runX += measureRun(run);
    }
  }

  return {
    height: lines.length * lineHeight,
    draw(y) {
      pdf.fillColor(color);
      lines.forEach((line, index) => drawLine(line, y + (index + 0.75) * lineHeight));
    },
  };
}
