import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { OperationError } from '../domain/errors.js';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function downsizePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  return { uri: file.uri, base64: file.base64 };
}

async function pickPhotos({ limit = 1 } = {}) {
  try {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    if (canceled) return [];

    // One at a time: a decoded 48-megapixel photo takes about 200 MB.
    const photos = [];
    for (const asset of assets.slice(0, limit)) photos.push(await downsizePhoto(asset));
    return photos;
  } catch (error) {
    throw new OperationError('photo-unreadable', `Reading a picked photo failed: ${error.message}`);
  }
}

export const photoPicker = { pickPhotos };
