import { Image } from 'expo-image';
import { COVERS } from './covers.js';
import { selectCover } from './selectCover.js';

/**
 * A decorative cover, cropped to the size in `style`. `name` is a category id or 'room';
 * `seed` is the course or room id that selects one of its covers.
 */
export function Artwork({ name, seed, style }) {
  // The server can add a category that an installed app version has no covers for.
  const covers = COVERS[name] ?? COVERS.workshops;

  return (
    <Image
      source={selectCover(covers, seed)}
      recyclingKey={seed}
      contentFit="cover"
      accessible={false}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      aria-hidden
      style={style}
    />
  );
}
