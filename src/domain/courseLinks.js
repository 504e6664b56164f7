export const APP_URL = 'studiolo://';
export const COURSE_PAGE_PATH = '/getCoursePage/';

const COURSE_PAGE_PATTERN = /\/getCoursePage\/([A-Za-z0-9][\w-]{0,199})\/?(?:[?#].*)?$/;

/** Only a URL on `linkDomain` opens the installed app without the page. */
export function getCoursePageUrl({ linkDomain, functionsUrl }, courseId) {
  const baseUrl = linkDomain ? `https://${linkDomain}` : functionsUrl;
  return `${baseUrl}${COURSE_PAGE_PATH}${courseId}`;
}

export function getCourseAppUrl(courseId) {
  return `${APP_URL}course/${courseId}`;
}

/** Returns the route of a course page URL, and any other `url` unchanged. */
export function resolveIncomingUrl(url) {
  const match = COURSE_PAGE_PATTERN.exec(url);
  return match ? `/course/${match[1]}` : url;
}
