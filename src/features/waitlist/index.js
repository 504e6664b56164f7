export { JoinWaitlistSheet } from './JoinWaitlistSheet.js';
export { WaitlistScreen } from './WaitlistScreen.js';
export { WaitlistSection } from './WaitlistSection.js';
