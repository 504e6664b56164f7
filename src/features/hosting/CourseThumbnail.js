import { StyleSheet } from 'react-native';

import { CourseCover } from '../../components/index.js';

export function CourseThumbnail({ course }) {
  return <CourseCover course={course} size="small" style={styles.cover} />;
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 76 },
});
