import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '../services/ServicesProvider.js';
import { colors, durationsMs } from '../theme/index.js';

/** An uploaded photo. `size` is 'small' or 'large'; without `label` it is decorative. */
export function Photo({ photoId, placeholder, size = 'small', label, style, ...imageProps }) {
  const { config } = useServices();

  return (
    <Image
      source={{ uri: `${config.functionsUrl}/getPhoto/${photoId}/${size}` }}
      placeholder={placeholder ? { blurhash: placeholder } : undefined}
      placeholderContentFit="cover"
      contentFit="cover"
      cachePolicy="memory-disk"
      recyclingKey={photoId}
      transition={durationsMs.fast}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      style={[styles.photo, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.skeleton },
});
