import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { doc } from 'firebase/firestore';

import { fetchDocument, queryKeys, useFirebase } from '../../api/index.js';

/** Returns Touchable props that fetch the course on touch and open it at the listing's date. */
export function useCourseLink({ id: sessionId, courseId }) {
  const router = useRouter();
  const { db } = useFirebase();
  const queryClient = useQueryClient();

  // Not prefetchQuery: Course detail would share that fetch instead of starting its listener.
  async function prefetchCourse() {
    const queryKey = queryKeys.courses(courseId);
    if (queryClient.getQueryData(queryKey)) return;
    // Course detail reports a failure of its own read.
    const course = await fetchDocument(doc(db, 'courses', courseId)).catch(() => null);
    if (course) queryClient.setQueryData(queryKey, (cachedCourse) => cachedCourse ?? course);
  }

  return {
    onPressIn: prefetchCourse,
    onPress: () => router.navigate(`/course/${courseId}?sessionId=${sessionId}`),
  };
}
