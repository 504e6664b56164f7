import { colors } from './colors.js';

// A block is `{ height, draw(y) }`. Measuring before drawing lets a page break fall between blocks.

export function createSpace(height) {
  return { height, draw() {} };
}

export function createRule(pdf, { x, width }, color = colors.border) {
  return {
    height: 0,
    draw: (y) =>
      pdf
        .moveTo(x, y)
        .lineTo(x + width, y)
        .lineWidth(0.6)
        .stroke(color),
  };
}

export function createRow(blocks) {
  return {
    height: Math.max(...blocks.map(({ height }) => height)),
    draw: (y) => blocks.forEach((block) => block.draw(y)),
  };
}

export function createStack(blocks) {
  return {
    height: blocks.reduce((total, { height }) => total + height, 0),
    draw(y) {
      let blockY = y;
      for (const block of blocks) {
        block.draw(blockY);
        blockY += block.height;
      }
    },
  };
}
