import { createHash } from 'node:crypto';

import { decode as decodeBlurhash } from 'blurhash';
import sharp from 'sharp';

import { encodePhoto } from '../encodePhoto.js';

function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Deterministic noise, which is the worst case for compression. */
function createNoiseImage(edgePixels) {
  const pixels = createHash('shake128', { outputLength: edgePixels ** 2 * 3 }).digest();
  return sharp(pixels, { raw: { width: edgePixels, height: edgePixels, channels: 3 } });
}

async function encodeAndReadMetadata(image, size = 'large') {
  const { files } = await encodePhoto(await image.toBuffer());
  return sharp(files[size]).metadata();
}

describe('encodePhoto', () => {
  test.each([
    ['small', 720, 480],
    ['large', 1600, 1067],
  ])('encodes the %s size as WebP of %i x %i', async (size, width, height) => {
    const metadata = await encodeAndReadMetadata(createImage(3000, 2000).jpeg(), size);
    expect(metadata).toMatchObject({ format: 'webp', width, height });
  });

  test('applies the EXIF orientation', async () => {
    const image = createImage(200, 100).withMetadata({ orientation: 6 }).jpeg();
    expect(await encodeAndReadMetadata(image)).toMatchObject({ width: 100, height: 200 });
  });

  test('removes EXIF metadata', async () => {
    const image = createImage(200, 100).withExif({ IFD3: { GPSLatitudeRef: 'N' } });
    expect((await encodeAndReadMetadata(image.jpeg())).exif).toBeUndefined();
  });

  test.each(['b-w', 'cmyk'])('accepts the colour space %s', async (colourSpace) => {
    const image = createImage(200, 100).toColourspace(colourSpace).jpeg();
    expect(await encodeAndReadMetadata(image)).toMatchObject({ space: 'srgb' });
  });

  test('renders a transparent image with a white placeholder', async () => {
    const { placeholder } = await encodePhoto(await createImage(64, 64, '#0000').png().toBuffer());
    const [red, green, blue] = decodeBlurhash(placeholder, 1, 1);
    expect([red, green, blue]).toEqual([255, 255, 255]);
  });

  test('keeps a noisy photo within 900 KB', async () => {
    const { files } = await encodePhoto(await createNoiseImage(1600).jpeg().toBuffer());
    expect(files.large.length).toBeLessThanOrEqual(900_000);
  });

  test('rejects more than 25 megapixels', async () => {
    const buffer = await createImage(5001, 5000).png({ compressionLevel: 1 }).toBuffer();
    await expect(encodePhoto(buffer)).rejects.toMatchObject({
      code: 'photo-too-many-pixels',
      details: { limit: 25 },
    });
  });

  test('rejects a truncated JPEG', async () => {
    const buffer = await createNoiseImage(200).jpeg().toBuffer();
    await expect(encodePhoto(buffer.subarray(0, buffer.length / 2))).rejects.toMatchObject({
      code: 'photo-unreadable',
    });
  });

  test.each([
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
  ])('rejects %s', async (description, content) => {
    await expect(encodePhoto(Buffer.from(content))).rejects.toMatchObject({
      code: 'photo-unreadable',
    });
  });
});
