export { DataSection } from './DataSection.js';
export { DeleteAccountScreen } from './DeleteAccountScreen.js';
export { NotificationSettingsScreen } from './NotificationSettingsScreen.js';
export { ReportProblemScreen } from './ReportProblemScreen.js';
