import { useNextCourseSessions } from '../../api/hosting.js';

const OFFERED_STATUSES = ['draft', 'published'];

/**
 * Returns the `courses` that can get a pass, and that of `selectedId` in any case. A published
 * course without a scheduled session has the status 'ended'; one whose query failed stays published.
 */
export function useCourseOptions(courses, selectedId) {
  const sessionQueries = useNextCourseSessions(courses);
  // The options end before the first loading course, so that no row moves when it arrives.
  const loadingIndex = sessionQueries.findIndex((query) => query.isLoading && !query.isFetched);
  const isLoading = loadingIndex !== -1;

  const options = (isLoading ? courses.slice(0, loadingIndex) : courses)
    .map((course, index) => {
      const hasEnded = course.status === 'published' && sessionQueries[index].data === null;
      return hasEnded ? { ...course, status: 'ended' } : course;
    })
    .filter(({ id, status }) => id === selectedId || OFFERED_STATUSES.includes(status));
  return { options, isLoading };
}
