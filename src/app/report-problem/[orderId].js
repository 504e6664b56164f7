export { ReportProblemScreen as default } from '../../features/account/index.js';
