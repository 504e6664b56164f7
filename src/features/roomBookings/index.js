export { MyBookingsScreen } from './MyBookingsScreen.js';
export { PendingRequestsSection } from './PendingRequestsSection.js';
export { RoomBookingScreen } from './RoomBookingScreen.js';
export { RoomCalendarScreen } from './RoomCalendarScreen.js';
