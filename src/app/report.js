export { ReportScreen as default } from '../features/moderation/index.js';
