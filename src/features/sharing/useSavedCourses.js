import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createPersistenceOptions,
  queryKeys,
  useFirebase,
  useLiveQuery,
  useSession,
} from '../../api/index.js';
import { flattenPages } from '../../api/pagedQuery.js';
import {
  addSavedCourse,
  fetchSavedCoursePage,
  getSavedCourseReference,
  removeSavedCourse,
} from '../../api/savedCourses.js';
import { useDropExtraPages } from '../../api/useDropExtraPages.js';
import { showToast } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';

export function useSavedCourses() {
  const { db } = useFirebase();
  const { userId } = useSession();
  const queryKey = queryKeys.favorites('list', userId);
  useDropExtraPages(queryKey);

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchSavedCoursePage(db, { userId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    staleTime: 0,
    ...createPersistenceOptions({ group: 'savedCourses', maxEntries: 1 }),
  });
}

export function useIsCourseSaved(courseId) {
  const { db } = useFirebase();
  const { userId } = useSession();
  const savedCourse = useLiveQuery({
    queryKey: queryKeys.favorites('course', userId, courseId),
    createSource: () => getSavedCourseReference(db, { userId, courseId }),
    enabled: userId !== null,
  });
  return Boolean(savedCourse.data);
}

/** Returns `setCourseSaved({ userId, courseId, isSaved })`, which reports its result in a toast. */
export function useSetCourseSaved() {
  const { t, i18n } = useTranslation('sharing');
  const { db } = useFirebase();
  const queryClient = useQueryClient();

  return useCallback(
    async ({ userId, courseId, isSaved }) => {
      const writeSavedCourse = isSaved ? addSavedCourse : removeSavedCourse;
      try {
        await writeSavedCourse(db, { userId, courseId });
        showToast(t(isSaved ? 'saved.added' : 'saved.removed'));
        queryClient.invalidateQueries({ queryKey: queryKeys.favorites('list') });
      } catch (error) {
        showToast(describeError(i18n, error), { tone: 'error' });
      }
    },
    [db, i18n, queryClient, t],
  );
}
