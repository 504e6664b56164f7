import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../api/courses.js';
import { useSession } from '../../api/index.js';
import { ErrorState, QueryContent, Screen, SkeletonFields } from '../../components/index.js';
import { RequireSeller } from '../verification/index.js';
import { CourseEditor } from './CourseEditor.js';

function StoredCourseEditor({ courseId, isDuplicate, ...editorProps }) {
  const { t } = useTranslation('courseEditor');
  const { userId } = useSession();
  const courseQuery = useCourse(courseId);
  const course = courseQuery.data;
  // The form copies the course once, so it waits for the server instead of using an outdated cache.
  const [isSettled, setIsSettled] = useState(false);
  if (!isSettled && !courseQuery.isFetching) setIsSettled(true);

  function getRefusalCode() {
    if (course === null) return 'not-found';
    if (course.leaderId !== userId) return 'forbidden';
    return course.status === 'cancelled' && !isDuplicate ? 'course-cancelled' : null;
  }

  if (isSettled && course && !getRefusalCode()) {
    return isDuplicate ? (
      <CourseEditor sourceCourse={course} {...editorProps} />
    ) : (
      <CourseEditor course={course} {...editorProps} />
    );
  }
  return (
    <Screen barTitle={t(isDuplicate ? 'newCourse' : 'editCourse')} fallbackHref="/my-courses">
      <QueryContent query={courseQuery} skeleton={<SkeletonFields />}>
        {() => (isSettled ? <ErrorState error={{ code: getRefusalCode() }} /> : <SkeletonFields />)}
      </QueryContent>
    </Screen>
  );
}

function LeaderEditor() {
  const { courseId, duplicateOf, step } = useLocalSearchParams();
  const [resetCount, setResetCount] = useState(0);
  const onReset = () => setResetCount(resetCount + 1);

  if (!courseId && !duplicateOf) return <CourseEditor key={resetCount} onReset={onReset} />;
  return (
    <StoredCourseEditor
      key={resetCount}
      courseId={courseId ?? duplicateOf}
      isDuplicate={!courseId}
      initialStep={step}
      onReset={onReset}
    />
  );
}

export function CourseEditorScreen() {
  const { t } = useTranslation('courseEditor');
  return (
    <RequireSeller role="leader" title={t('newCourse')}>
      <LeaderEditor />
    </RequireSeller>
  );
}
