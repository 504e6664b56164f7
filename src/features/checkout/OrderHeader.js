import { StyleSheet, View } from 'react-native';

import { CourseCover, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

/** The course's cover and title, with `lines` of supporting text. */
export function OrderHeader({ course, lines }) {
  return (
    <View style={styles.header}>
      <CourseCover course={course} style={styles.cover} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={3}>
          {course.title}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="supporting" color="textMuted" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cover: { width: 76, height: 76 },
  text: { flex: 1, gap: 2 },
});
