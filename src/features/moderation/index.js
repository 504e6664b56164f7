export { ReportButton } from './ReportButton.js';
export { ReportScreen } from './ReportScreen.js';
