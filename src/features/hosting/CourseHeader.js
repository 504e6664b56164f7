import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNextCourseSession } from '../../api/hosting.js';
import { Button, ScreenTitle, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { CourseThumbnail } from './CourseThumbnail.js';
import { CourseStatusBadge } from './CourseStatusBadge.js';
import { describeSchedule } from './describeSchedule.js';

export function CourseHeader({ course }) {
  const { t } = useTranslation('hosting');
  const router = useRouter();
  const format = useFormat();
  const { data: nextSession } = useNextCourseSession(course);
  const facts = [
    course.priceCents === 0 ? t('common:free') : format.formatPrice(course.priceCents),
    t('course.capacity', { count: course.capacity }),
    course.venueName || course.address,
  ];

  return (
    <View style={styles.header}>
      <ScreenTitle eyebrow={t(`common:categories.${course.categoryId}`)} title={course.title} />
      <View style={styles.summary}>
        <CourseThumbnail course={course} />
        <View style={styles.facts}>
          <CourseStatusBadge course={course} nextSession={nextSession} />
          <Text variant="supportingMedium">{describeSchedule(format, course.schedule)}</Text>
          <Text variant="supporting" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {course.status === 'published' ? (
        <View style={styles.buttons}>
          <Button
            compact
            variant="secondary"
            icon={Pencil}
            label={t('common:actions.edit')}
            onPress={() => router.push(`/course-editor?courseId=${course.id}`)}
            style={styles.button}
          />
          <Button
            compact
            variant="secondary"
            icon={MessageCircle}
            label={t('course.chat')}
            onPress={() => router.push(`/chat/${course.id}`)}
            style={styles.button}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
