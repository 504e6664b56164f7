export { describeSeries } from './describeSeries.js';
export { MyBookingsScreen } from './MyBookingsScreen.js';
export { PendingRequestsSection } from './PendingRequestsSection.js';
export { RoomBookingScreen } from './RoomBookingScreen.js';
export { RoomCalendarScreen } from './RoomCalendarScreen.js';
export { StatusBadge } from './StatusBadge.js';
