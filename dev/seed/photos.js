import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { uploadPhoto } from '../factories/index.js';

/**
 * Uploads `count` photos from `SEED_PHOTO_DIRECTORY/<subdirectory>`, starting at `startIndex`, and
 * returns their ids. Without that directory the list is empty, and the app shows its artwork.
 */
export async function uploadSeedPhotos(context, owner, { subdirectory, startIndex, count }) {
  const rootDirectory = process.env.SEED_PHOTO_DIRECTORY;
  const directory = rootDirectory && path.join(rootDirectory, subdirectory);
  if (!directory || !existsSync(directory)) return [];
  const fileNames = readdirSync(directory).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  const photoIds = [];
  for (let index = 0; index < Math.min(count, fileNames.length); index += 1) {
    const fileName = fileNames[(startIndex + index) % fileNames.length];
    const base64 = readFileSync(path.join(directory, fileName), 'base64');
    photoIds.push((await uploadPhoto(context, owner, base64)).id);
  }
  return photoIds;
}
