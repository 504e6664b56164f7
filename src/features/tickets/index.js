export { MyTicketsScreen } from './MyTicketsScreen.js';
export { TicketBackgroundTasks } from './TicketBackgroundTasks.js';
export { TicketScreen } from './TicketScreen.js';
