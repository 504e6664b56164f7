export { JoinWaitlistSheet } from './JoinWaitlistSheet.js';
export { WaitlistScreen } from './WaitlistScreen.js';
export { OfferSection, WaitlistSection } from './WaitlistSection.js';
