import path from 'node:path';

import escapeHtml from 'escape-html';
import sharp from 'sharp';

const COLUMN_COUNT = 5;
const GAP = 12;
const LABEL_HEIGHT = 28;

function createLabel(imagePath, width) {
  const text = escapeHtml(path.basename(imagePath, '.png'));
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT}"><text y="19" font-size="16" font-family="sans-serif" fill="white">${text}</text></svg>`,
  );
}

/** Lays the images out in labelled rows; each row is as tall as its tallest image. */
export async function writeContactSheet(imagePaths, outputPath) {
  const sizes = await Promise.all(imagePaths.map((imagePath) => sharp(imagePath).metadata()));
  const cellWidth = Math.max(...sizes.map(({ width }) => width)) + GAP;
  const layers = [];
  let top = 0;
  for (let rowStart = 0; rowStart < imagePaths.length; rowStart += COLUMN_COUNT) {
    imagePaths.slice(rowStart, rowStart + COLUMN_COUNT).forEach((imagePath, columnIndex) => {
      const left = GAP + columnIndex * cellWidth;
      layers.push({ input: createLabel(imagePath, cellWidth - GAP), left, top });
      layers.push({ input: imagePath, left, top: top + LABEL_HEIGHT });
    });
    const rowSizes = sizes.slice(rowStart, rowStart + COLUMN_COUNT);
    top += LABEL_HEIGHT + Math.max(...rowSizes.map(({ height }) => height)) + GAP;
  }
  const width = GAP + cellWidth * Math.min(COLUMN_COUNT, imagePaths.length);
  await sharp({ create: { width, height: top, channels: 3, background: '#444444' } })
    .composite(layers)
    .toFile(outputPath);
}
