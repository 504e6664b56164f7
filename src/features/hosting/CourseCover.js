import { StyleSheet } from 'react-native';

import { Cover } from '../../components/index.js';

export function CourseCover({ course }) {
  const [photoId] = course.photos;
  return (
    <Cover
      photoId={photoId}
      placeholder={course.photoPlaceholders[photoId]}
      name={course.categoryId}
      seed={course.id}
      size="small"
      style={styles.cover}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 76 },
});
