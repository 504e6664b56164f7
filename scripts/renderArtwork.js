// Renders the SVG sources in assets/ to the committed bitmaps: `node scripts/renderArtwork.js`.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
const ICON_SOURCE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'source');
const COVER_DIRECTORY = path.join(ASSETS_DIRECTORY, 'artwork');
const COVER_SOURCE_DIRECTORY = path.join(COVER_DIRECTORY, 'source');

// A full-width cover on a 400 pt screen at 3x density.
const COVER_WIDTH_PX = 1200;

const ICONS = [
  // The App Store rejects an icon with an alpha channel.
  { name: 'icon', widthPx: 1024, hasAlpha: false },
  { name: 'adaptive-icon', widthPx: 1024, hasAlpha: true },
  { name: 'splash', widthPx: 1024, hasAlpha: true },
  { name: 'notification-icon', widthPx: 96, hasAlpha: true },
  { name: 'favicon', widthPx: 48, hasAlpha: true },
];

function renderCover(sourceFileName) {
  const { name } = path.parse(sourceFileName);
  return sharp(path.join(COVER_SOURCE_DIRECTORY, sourceFileName))
    .resize(COVER_WIDTH_PX)
    .removeAlpha()
    .webp({ lossless: true, effort: 6 })
    .toFile(path.join(COVER_DIRECTORY, `${name}.webp`));
}

function renderIcon({ name, widthPx, hasAlpha }) {
  const image = sharp(path.join(ICON_SOURCE_DIRECTORY, `${name}.svg`)).resize(widthPx);
  return (hasAlpha ? image : image.removeAlpha())
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS_DIRECTORY, `${name}.png`));
}

const coverFileNames = (await readdir(COVER_SOURCE_DIRECTORY)).filter((fileName) =>
  fileName.endsWith('.svg'),
);
await Promise.all([...coverFileNames.map(renderCover), ...ICONS.map(renderIcon)]);
console.log(`Rendered ${coverFileNames.length} covers and ${ICONS.length} icons.`);
