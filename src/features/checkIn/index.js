export { AttendeesScreen } from './AttendeesScreen.js';
export { CheckInBackgroundTasks } from './CheckInBackgroundTasks.js';
export { ScannerScreen } from './ScannerScreen.js';
