import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme/index.js';
import { Artwork } from './artwork/Artwork.js';
import { Photo } from './Photo.js';

/** The photo, or the artwork `name` (a category id or 'room') chosen by `seed`. `style` sets the size. */
export function Cover({ photoId, placeholder, name, seed, size, style, children }) {
  return (
    <View style={[styles.cover, style]}>
      {photoId ? (
        <Photo
          photoId={photoId}
          placeholder={placeholder}
          size={size}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Artwork name={name} seed={seed} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.skeleton },
});
