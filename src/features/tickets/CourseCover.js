import { StyleSheet } from 'react-native';

import { Cover } from '../../components/index.js';

export const THUMBNAIL_SIZE = 72;

/** `item` is a ticket or a pass purchase. Without `style` the cover is a row's thumbnail. */
export function CourseCover({ item, size = 'small', style = styles.thumbnail }) {
  return (
    <Cover
      photoId={item.photoId}
      placeholder={item.photoPlaceholder}
      name={item.categoryId}
      seed={item.courseId}
      size={size}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE } });
