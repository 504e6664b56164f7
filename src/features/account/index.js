export { DataSection } from './DataSection.js';
export { DeleteAccountScreen } from './DeleteAccountScreen.js';
export { ExternalLinkRow } from './ExternalLinkRow.js';
export { NotificationSettingsScreen } from './NotificationSettingsScreen.js';
export { ReportProblemScreen } from './ReportProblemScreen.js';
export { SupportRow } from './SupportRow.js';
