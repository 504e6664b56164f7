export const APP_URL = 'studiolo://';

const COURSE_PAGE_PATTERN = /\/getCoursePage\/([A-Za-z0-9][\w-]{0,199})\/?(?:[?#].*)?$/;

export function getCoursePageUrl(functionsUrl, courseId) {
  return `${functionsUrl}/getCoursePage/${courseId}`;
}

export function getCourseAppUrl(courseId) {
  return `${APP_URL}course/${courseId}`;
}

/** Returns the route of a course page URL, and any other `url` unchanged. */
export function resolveIncomingUrl(url) {
  const match = COURSE_PAGE_PATTERN.exec(url);
  return match ? `/course/${match[1]}` : url;
}
