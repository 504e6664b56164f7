export { HostedCourseScreen as default } from '../../features/hosting/index.js';
